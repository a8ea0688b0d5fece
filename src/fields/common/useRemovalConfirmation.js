import { useTranslation } from 'react-i18next';
import useSheet from '../../components/sheets/useSheet';

/** `confirmRemoval(item)` asks in `removalSheet`, a ConfirmSheet, before it calls `onRemove(item)`. */
const useRemovalConfirmation = (kind, onRemove) => {
  const { t } = useTranslation();
  const removalSheet = useSheet();

  const confirmRemoval = item =>
    removalSheet.open({
      title: t(`capture.${kind}.deleteTitle`),
      message: t('capture.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => onRemove(item),
    });

  return { removalSheet, confirmRemoval };
};

export default useRemovalConfirmation;
