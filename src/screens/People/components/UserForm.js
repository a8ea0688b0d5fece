import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import {
  EmailInput,
  NameInput,
  PhoneInput,
} from '../../../components/people/ContactInputs';
import ReadOnlyEmail from '../../../components/people/ReadOnlyEmail';
import useAccessForm from '../../../components/people/useAccessForm';
import BottomBar from '../../../components/screen/BottomBar';
import ScrollContent from '../../../components/screen/ScrollContent';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useUpdateUserMutation } from '../../../store/endpoints/users';
import { selectUser } from '../../../store/sessionSlice';
import AccountActions from './AccountActions';
import GroupPicker from './GroupPicker';
import UserSummary from './UserSummary';

const UserForm = ({ user, groups }) => {
  const { t } = useTranslation();
  const { id, displayName, email, phone, groupIds } = user;
  const isCurrentUser = useSelector(selectUser).id === id;
  const [updateUser] = useUpdateUserMutation();
  const { control, confirmSheet, submitForm, isSaving } = useAccessForm({
    defaultValues: { displayName, email, phone, groupIds },
    saveValues: async ({ changes }) => {
      await updateUser({ id, ...changes }).unwrap();
      return t('people.saved');
    },
  });

  return (
    <>
      <ScrollContent>
        <UserSummary user={user} />
        <Card gap="lg" padding="lg">
          <NameInput control={control} />
          {isCurrentUser ? (
            <ReadOnlyEmail email={email} hint={t('errors.own_email')} />
          ) : (
            <EmailInput control={control} hint={t('people.user.emailHint')} />
          )}
          <PhoneInput control={control} />
        </Card>
        <GroupPicker control={control} groups={groups} />
        <AccountActions user={user} confirmSheet={confirmSheet} />
      </ScrollContent>
      <BottomBar>
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </BottomBar>
      <ConfirmSheet sheet={confirmSheet} />
    </>
  );
};

export default UserForm;
