import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import DividedCard from '../../../components/DividedCard';
import ListRow from '../../../components/ListRow';
import FailedCountRow from '../../../components/submissions/FailedCountRow';
import useSyncSummary from '../../../hooks/useSyncSummary';
import { ROUTES } from '../../../navigation/routes';
import {
  selectFailedCount,
  selectWaitingCount,
} from '../../../store/queueSlice';

const SyncCard = () => {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const waitingCount = useSelector(selectWaitingCount);
  const failedCount = useSelector(selectFailedCount);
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
