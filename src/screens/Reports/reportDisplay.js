import i18next from 'i18next';
import { formatDate, formatNumber } from '../../i18n/format';
import { formatBytes } from '../../i18n/formatBytes';
import { formatRange } from '../../i18n/formatDays';

export const FORMAT_ICONS = {
  pdf: 'file-pdf-box',
  xlsx: 'file-excel-box',
  docx: 'file-word-box',
};

export const joinDetails = (first, second) =>
  first && second
    ? i18next.t('reports.details', { first, second })
    : first || second;

export const formatReportRange = ({ from, to }) =>
  from === to
    ? formatDate(from)
    : formatRange(formatDate(from), formatDate(to));

/** "44 records · 1.2 MB". */
export const formatReportContent = ({ submissionCount, bytes }) =>
  joinDetails(
    i18next.t('reports.files.recordCount', {
      count: submissionCount,
      formattedCount: formatNumber(submissionCount),
    }),
    formatBytes(bytes),
  );
