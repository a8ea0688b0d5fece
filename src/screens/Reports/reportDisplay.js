import i18next from 'i18next';
import { preventLineBreaks } from '../../i18n/format';
import { formatBytes } from '../../i18n/formatBytes';
import formatRecordCount from '../../i18n/formatRecordCount';

export const FORMAT_ICONS = {
  pdf: 'file-pdf-box',
  xlsx: 'file-excel-box',
  docx: 'file-word-box',
};

export const joinDetails = (first, second) =>
  first && second
    ? i18next.t('reports.details', { first, second })
    : first || second;

/** "44 records · 1.2 MB". */
export const formatReportContent = ({ submissionCount, bytes }) =>
  joinDetails(
    formatRecordCount(submissionCount),
    preventLineBreaks(formatBytes(bytes)),
  );
