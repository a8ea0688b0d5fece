import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import EmptyState from '../../components/states/EmptyState';
import { ROUTES } from '../../navigation/routes';
import ContactSearch from './components/ContactSearch';
import PersonMatches from './components/PersonMatches';

const PrivacyScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [contact, setContact] = useState(null);

  return (
    <Screen
      title={t('privacy.title')}
      action={{
        icon: 'history',
        label: t('privacy.log.title'),
        onPress: () => navigation.navigate(ROUTES.privacyLog),
      }}
    >
      <OfflineBanner message={t('privacy.offline')} />
      <ContactSearch onContactChange={setContact} />
      {contact ? (
        <PersonMatches contact={contact} />
      ) : (
        <ScrollView>
          <EmptyState
            icon="shield-account-outline"
            title={t('privacy.intro')}
            message={t('privacy.introHint')}
          />
        </ScrollView>
      )}
    </Screen>
  );
};

export default PrivacyScreen;
