import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DividedCard from '../../../components/DividedCard';
import ListRow from '../../../components/ListRow';
import SectionHeading from '../../../components/SectionHeading';
import { ROUTES } from '../../../navigation/routes';

const SecuritySection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeading title={t('passkeys.section')} />
      <DividedCard>
        <ListRow
          icon="fingerprint"
          title={t('passkeys.title')}
          subtitle={t('passkeys.summary')}
          onPress={() => navigation.navigate(ROUTES.passkeys)}
        />
        <ListRow
          icon="shield-account-outline"
          title={t('profile.collection.title')}
          subtitle={t('profile.collection.summary')}
          onPress={() => navigation.navigate(ROUTES.dataCollection)}
        />
      </DividedCard>
    </>
  );
};

export default SecuritySection;
