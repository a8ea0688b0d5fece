import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useSheet from '../../components/sheets/useSheet';
import useSignOutConfirmation from '../../hooks/useSignOutConfirmation';
import useSyncNow from '../../hooks/useSyncNow';
import { selectUnsentCount } from '../../store/queueSlice';
import LicenceMessage from './components/LicenceMessage';
import SignInLayout from './components/SignInLayout';

/** Blocks a signed-in user until a refresh succeeds again. */
const LicenceExpiredScreen = () => {
  const { t } = useTranslation();
  const unsentCount = useSelector(selectUnsentCount);
  const [startSync, isSyncing] = useSyncNow();
  const confirmSheet = useSheet();
  const signOutConfirmation = useSignOutConfirmation();

  return (
    <SignInLayout>
      <LicenceMessage />
      {unsentCount > 0 && (
        <Notice
          icon="tray-full"
          message={t('sync.waitingCount', { count: unsentCount })}
        />
      )}
      <Button
        label={t('signIn.checkAgain')}
        isBusy={isSyncing}
        onPress={startSync}
      />
      <Button
        variant="link"
        label={t('settings.signOut')}
        onPress={() => confirmSheet.open(signOutConfirmation)}
      />
      <ConfirmSheet sheet={confirmSheet} />
    </SignInLayout>
  );
};

export default LicenceExpiredScreen;
