import { useTranslation } from 'react-i18next';
import useSheet from '../sheets/useSheet';

/** `requestClose` calls `onClose`, after asking in `closeSheet`, a ConfirmSheet, if `hasUnsavedWork`. */
const useCloseConfirmation = ({ hasUnsavedWork, title, onClose }) => {
  const { t } = useTranslation();
  const closeSheet = useSheet();

  const requestClose = () =>
    hasUnsavedWork
      ? closeSheet.open({
          title,
          message: t('capture.discardMessage'),
          confirmLabel: t('common.discard'),
          onConfirm: onClose,
        })
      : onClose();

  return { closeSheet, requestClose };
};

export default useCloseConfirmation;
