import { useNavigation } from '@react-navigation/native';
import DividedCard from '../../../components/DividedCard';
import ListRow from '../../../components/ListRow';
import FailedCountRow from '../../../components/submissions/FailedCountRow';
import useSyncSummary from '../../../hooks/useSyncSummary';
import { useUnsentCounts } from '../../../hooks/useUnsentRecords';
import { ROUTES } from '../../../navigation/routes';

const SyncCard = () => {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const { waitingCount, failedCount } = useUnsentCounts();
  const tab = waitingCount > 0 ? 'queued' : 'synced';

  return (
    <DividedCard>
      {failedCount > 0 && <FailedCountRow count={failedCount} />}
      <ListRow
        {...summary}
        onPress={() => navigation.navigate(ROUTES.mySubmissions, { tab })}
      />
    </DividedCard>
  );
};

export default SyncCard;
