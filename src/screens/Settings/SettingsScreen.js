import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../components/Card';
import { Column } from '../../components/Layout';
import ListRow from '../../components/ListRow';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useSheet from '../../components/sheets/useSheet';
import Text from '../../components/Text';
import useSignOutConfirmation from '../../hooks/useSignOutConfirmation';
import { formatDate } from '../../i18n/format';
import { selectOrganisation } from '../../store/sessionSlice';
import AppearanceSection from './components/AppearanceSection';
import NotificationSection from './components/NotificationSection';
import ProfileSection from './components/ProfileSection';
import SecuritySection from './components/SecuritySection';
import StorageSection from './components/StorageSection';
import SyncSection from './components/SyncSection';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const organisation = useSelector(selectOrganisation);
  const confirmSheet = useSheet();
  const signOutConfirmation = useSignOutConfirmation();

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <ProfileSection />
        <SyncSection />
        <StorageSection />
        <AppearanceSection />
        <NotificationSection />
        <SecuritySection />
        <Card>
          <ListRow
            icon="logout"
            tone="error"
            title={t('settings.signOut')}
            trailing={null}
            onPress={() => confirmSheet.open(signOutConfirmation)}
          />
        </Card>
        <Column padding="md">
          <Text variant="captionStrong" color="textMuted" align="center">
            {organisation.name}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {t('settings.licenceEnds', {
              date: formatDate(organisation.licenceEnds),
            })}
          </Text>
        </Column>
      </ScrollContent>
      <ConfirmSheet sheet={confirmSheet} />
    </Screen>
  );
};

export default SettingsScreen;
