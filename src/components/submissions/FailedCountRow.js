import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../navigation/routes';
import ListRow from '../ListRow';

/** Opens the Failed tab, which holds `count` records. */
const FailedCountRow = ({ count }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="alert-circle-outline"
      tone="error"
      title={t('sync.failedCount', { count })}
      subtitle={t('sync.failedHint')}
      onPress={() =>
        navigation.navigate(ROUTES.mySubmissions, { tab: 'failed' })
      }
    />
  );
};

export default FailedCountRow;
