import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DividedCard from '../../../components/DividedCard';
import ListRow from '../../../components/ListRow';
import useSyncSummary from '../../../hooks/useSyncSummary';
import { ROUTES } from '../../../navigation/routes';
import {
  selectFailedCount,
  selectQueuedCount,
} from '../../../store/queueSlice';

const SyncCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const queuedCount = useSelector(selectQueuedCount);
  const failedCount = useSelector(selectFailedCount);
  const openTab = tab => navigation.navigate(ROUTES.mySubmissions, { tab });

  return (
    <DividedCard>
      {failedCount > 0 && (
        <ListRow
          icon="alert-circle-outline"
          tone="error"
          title={t('sync.failedCount', { count: failedCount })}
          subtitle={t('sync.failedHint')}
          onPress={() => openTab('failed')}
        />
      )}
      <ListRow
        {...summary}
        onPress={() => openTab(queuedCount > 0 ? 'queued' : 'synced')}
      />
    </DividedCard>
  );
};

export default SyncCard;
