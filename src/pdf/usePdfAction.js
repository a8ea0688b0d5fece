import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useAsyncAction from '../hooks/useAsyncAction';
import { loadPictures } from './pictures';
import { shareLocalPdf, shareServerPdf } from './sharing';

/**
 * The Share PDF action, as `{ icon, label, isBusy, onPress }`. It shares the server's PDF, or else
 * the phone's. `confirmSheet` asks first if the phone's would lack pictures.
 */
const usePdfAction = ({ submission, version, confirmSheet }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const [shareWithPictures, isPrinting] = useAsyncAction(pictureUris =>
    dispatch(shareLocalPdf({ submission, version, pictureUris })),
  );

  const [sharePdf, isPreparing] = useAsyncAction(async () => {
    if (await dispatch(shareServerPdf(submission))) {
      return;
    }

    const { pictureUris, missingCount } = await dispatch(
      loadPictures({ submission, version }),
    );
    if (missingCount === 0) {
      await shareWithPictures(pictureUris);
      return;
    }
    confirmSheet.open({
      title: t('submission.pdf.incompleteTitle', { count: missingCount }),
      message: t('submission.pdf.incompleteMessage', { count: missingCount }),
      confirmLabel: t('submission.pdf.shareAnyway'),
      variant: 'primary',
      onConfirm: () => shareWithPictures(pictureUris),
    });
  });

  return {
    icon: 'export-variant',
    label: t('reports.sharePdf'),
    isBusy: isPreparing || isPrinting,
    onPress: sharePdf,
  };
};

export default usePdfAction;
