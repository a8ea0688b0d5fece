import { useTranslation } from 'react-i18next';
import { useEditor } from '../EditorContext';
import StatusStrip from './StatusStrip';

const UnsavedBar = ({ saving }) => {
  const { t } = useTranslation();
  const { hasStorageError } = useEditor();
  const action = {
    label: t('formEditor.saveDraft'),
    isBusy: saving.isSaving,
    disabled: saving.isPublishing,
    onPress: saving.saveDraft,
  };

  return hasStorageError ? (
    <StatusStrip
      icon="alert-circle-outline"
      color="error"
      message={t('formEditor.notStored')}
      action={action}
    />
  ) : (
    <StatusStrip
      icon="cellphone-check"
      message={t('formEditor.storedLocally')}
      action={action}
    />
  );
};

export default UnsavedBar;
