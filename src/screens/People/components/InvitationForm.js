import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import {
  EmailInput,
  NameInput,
  PhoneInput,
} from '../../../components/people/ContactInputs';
import useAccessForm from '../../../components/people/useAccessForm';
import BottomBar from '../../../components/screen/BottomBar';
import ScrollContent from '../../../components/screen/ScrollContent';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useInviteUserMutation } from '../../../store/endpoints/users';
import GroupPicker from './GroupPicker';

const InvitationForm = ({ groups }) => {
  const { t } = useTranslation();
  const [inviteUser] = useInviteUserMutation();
  const { control, setFocus, confirmSheet, submitForm, isSaving } =
    useAccessForm({
      defaultValues: {
        displayName: '',
        email: '',
        phone: '',
        groupIds: groups
          .filter(group => group.isDefault)
          .map(group => group.id),
      },
      saveValues: async ({ values }) => {
        const { email } = await inviteUser(values).unwrap();
        return t('people.invitation.sent', { email });
      },
    });

  return (
    <>
      <ScrollContent>
        <Card gap="lg" padding="lg">
          <NameInput
            control={control}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('email')}
          />
          <EmailInput
            control={control}
            hint={t('people.invitation.emailHint')}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('phone')}
          />
          <PhoneInput control={control} />
        </Card>
        <GroupPicker control={control} groups={groups} />
      </ScrollContent>
      <BottomBar>
        <Button
          icon="email-fast-outline"
          label={t('people.invitation.send')}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </BottomBar>
      <ConfirmSheet sheet={confirmSheet} />
    </>
  );
};

export default InvitationForm;
