import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { REPORT_CONTENT_TYPES } from '../../../domain/reports';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { shareServerFile } from '../../../sync/sharing';

/** Returns `[shareReport, isSharing]`. `options` go to useAsyncAction. */
const useReportSharing = (
  { templateName, from, to, format, fileUrl },
  options,
) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return useAsyncAction(
    () =>
      dispatch(
        shareServerFile({
          url: fileUrl,
          fileName: t('reports.fileName', {
            name: templateName,
            from,
            to,
            extension: format,
          }),
          contentType: REPORT_CONTENT_TYPES[format],
        }),
      ),
    options,
  );
};

export default useReportSharing;
