import { useNavigation } from '@react-navigation/native';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import showFirstError from '../../../components/inputs/showFirstError';
import BottomBar from '../../../components/screen/BottomBar';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import { showToast } from '../../../components/Toast';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useDiscardConfirmation from '../../../hooks/useDiscardConfirmation';

/** Saves the surrounding form, and offers Delete with `onDelete`. `textKey` is the i18n prefix. */
const EditorActions = ({ textKey, onSave, onDelete }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { handleSubmit } = useFormContext();
  const { isDirty } = useFormState();
  const { discardSheet, allowLeaving } = useDiscardConfirmation(isDirty);
  const deletionSheet = useSheet();

  const closeEditor = message => {
    showToast(message);
    allowLeaving();
    navigation.goBack();
  };
  const saveValues = async values => {
    await onSave(values);
    closeEditor(t(`${textKey}.saved`));
  };
  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit(saveValues, showFirstError),
  );

  const confirmDeletion = () =>
    deletionSheet.open({
      title: t(`${textKey}.deleteTitle`),
      message: t(`${textKey}.deleteMessage`),
      confirmLabel: t('common.delete'),
      onConfirm: async () => {
        await onDelete();
        closeEditor(t(`${textKey}.deleted`));
      },
    });

  return (
    <>
      <BottomBar>
        {onDelete && (
          <Button
            variant="outline"
            label={t('common.delete')}
            onPress={confirmDeletion}
          />
        )}
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </BottomBar>
      <ConfirmSheet sheet={discardSheet} />
      <ConfirmSheet sheet={deletionSheet} />
    </>
  );
};

export default EditorActions;
