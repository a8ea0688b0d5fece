import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { REPORT_CONTENT_TYPES } from '../../../domain/reports';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { openServerFile, shareServerFile } from '../../../sync/sharing';

/** `options` go to useAsyncAction. */
const useReportFile = (
  { templateName, from, to, format, fileUrl },
  options,
) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const file = {
    url: fileUrl,
    fileName: t('reports.fileName', {
      name: templateName,
      from,
      to,
      extension: format,
    }),
    contentType: REPORT_CONTENT_TYPES[format],
  };

  const [openReport, isOpening] = useAsyncAction(
    () => dispatch(openServerFile(file)),
    options,
  );
  const [shareReport, isSharing] = useAsyncAction(
    () => dispatch(shareServerFile(file)),
    options,
  );
  return { openReport, isOpening, shareReport, isSharing };
};

export default useReportFile;
