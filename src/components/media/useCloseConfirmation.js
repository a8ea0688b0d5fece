import { useTranslation } from 'react-i18next';
import useSheet from '../sheets/useSheet';

/**
 * `requestClose` calls `onClose`, after asking in `closeSheet`, a ConfirmSheet, if `hasUnsavedWork`.
 * It does nothing while `isSaving`, because a save that has started cannot be discarded.
 */
const useCloseConfirmation = ({ hasUnsavedWork, isSaving, title, onClose }) => {
  const { t } = useTranslation();
  const closeSheet = useSheet();

  const requestClose = () => {
    if (isSaving) {
      return;
    }
    if (!hasUnsavedWork) {
      onClose();
      return;
    }
    closeSheet.open({
      title,
      message: t('capture.discardMessage'),
      confirmLabel: t('common.discard'),
      onConfirm: onClose,
    });
  };

  return { closeSheet, requestClose };
};

export default useCloseConfirmation;
