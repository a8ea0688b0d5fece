import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { NameInput, PhoneInput } from '../../components/people/ContactInputs';
import ReadOnlyEmail from '../../components/people/ReadOnlyEmail';
import useAccessForm from '../../components/people/useAccessForm';
import BottomBar from '../../components/screen/BottomBar';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import { selectUser } from '../../store/sessionSlice';
import { saveProfile } from '../../sync/profile';
import ProfilePhoto from './components/ProfilePhoto';

const ProfileScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const { control, confirmSheet, submitForm, isSaving } = useAccessForm({
    defaultValues: { displayName: user.displayName, phone: user.phone },
    saveValues: async ({ changes }) => {
      await dispatch(saveProfile(changes));
      return t('profile.saved');
    },
  });

  return (
    <Screen title={t('profile.title')}>
      <OfflineBanner message={t('people.offline')} />
      <ScrollContent>
        <ProfilePhoto user={user} confirmSheet={confirmSheet} />
        <Card gap="lg" padding="lg">
          <NameInput control={control} autoComplete="name" />
          <PhoneInput
            control={control}
            autoComplete="tel"
            hint={t('profile.phoneHint')}
          />
          <ReadOnlyEmail email={user.email} hint={t('profile.emailHint')} />
        </Card>
      </ScrollContent>
      <BottomBar>
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </BottomBar>
      <ConfirmSheet sheet={confirmSheet} />
    </Screen>
  );
};

export default ProfileScreen;
