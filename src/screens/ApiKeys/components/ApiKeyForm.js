import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import { NameInput } from '../../../components/people/ContactInputs';
import RightsPicker from '../../../components/people/RightsPicker';
import BottomBar from '../../../components/screen/BottomBar';
import ScrollContent from '../../../components/screen/ScrollContent';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { showToast } from '../../../components/Toast';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useDiscardConfirmation from '../../../hooks/useDiscardConfirmation';
import { useCreateApiKeyMutation } from '../../../store/endpoints/apiKeys';
import { selectUser } from '../../../store/sessionSlice';

const ApiKeyForm = ({ onCreated }) => {
  const { t } = useTranslation();
  // A key cannot create keys, so manageApi is not offered.
  const availableRights = useSelector(selectUser).rights.filter(
    right => right !== 'manageApi',
  );
  const [createApiKey] = useCreateApiKeyMutation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { label: '', rights: [] },
  });
  const { discardSheet } = useDiscardConfirmation(formState.isDirty);

  const submitValues = async values => {
    if (values.rights.length === 0) {
      showToast(t('apiKeys.rightRequired'), { tone: 'warning' });
      return;
    }
    const request = createApiKey(values);
    onCreated(await request.unwrap());
    // Removes the secret from the Redux store.
    request.reset();
  };
  const [submitForm, isSaving] = useAsyncAction(handleSubmit(submitValues));

  return (
    <>
      <ScrollContent>
        <Card padding="lg">
          <NameInput
            control={control}
            name="label"
            label={t('apiKeys.label')}
            hint={t('apiKeys.labelHint')}
            placeholder={t('apiKeys.labelPlaceholder')}
            autoCapitalize="sentences"
          />
        </Card>
        <Notice icon="shield-check-outline" message={t('apiKeys.rightsHint')} />
        <RightsPicker control={control} availableRights={availableRights} />
      </ScrollContent>
      <BottomBar>
        <Button
          label={t('apiKeys.create')}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </BottomBar>
      <ConfirmSheet sheet={discardSheet} />
    </>
  );
};

export default ApiKeyForm;
