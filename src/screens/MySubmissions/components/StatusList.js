import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import List from '../../../components/screen/List';
import CachedContent from '../../../components/states/CachedContent';
import EmptyState from '../../../components/states/EmptyState';
import SubmissionRow from '../../../components/submissions/SubmissionRow';
import {
  selectDrafts,
  selectFailedRecords,
  selectWaitingRecords,
} from '../../../store/queueSlice';
import { selectSyncedSubmissions } from '../../../store/selectors/submissions';
import DraftCard from './DraftCard';
import FailedCard from './FailedCard';
import ListHeader from './ListHeader';
import QueuedCard from './QueuedCard';

const SyncedCard = ({ record }) => (
  <Card>
    <SubmissionRow submission={record} showsStatus />
  </Card>
);

const STATUSES = {
  draft: {
    selectItems: selectDrafts,
    ItemCard: DraftCard,
    emptyIcon: 'file-document-edit-outline',
  },
  queued: {
    selectItems: selectWaitingRecords,
    ItemCard: QueuedCard,
    emptyIcon: 'cloud-check-outline',
  },
  synced: {
    selectItems: selectSyncedSubmissions,
    ItemCard: SyncedCard,
    emptyIcon: 'send-outline',
  },
  failed: {
    selectItems: selectFailedRecords,
    ItemCard: FailedCard,
    emptyIcon: 'shield-check-outline',
  },
};

const StatusList = ({ status, trackedId, onRefresh }) => {
  const { t } = useTranslation();
  const { selectItems, ItemCard, emptyIcon } = STATUSES[status];
  const items = useSelector(selectItems);

  const list = (
    <List
      items={items}
      renderItem={record => <ItemCard record={record} />}
      ListHeaderComponent={
        <ListHeader
          status={status}
          records={items}
          trackedId={trackedId}
          onSync={onRefresh}
        />
      }
      empty={
        <EmptyState
          icon={emptyIcon}
          title={t(`mySubmissions.empty.${status}`)}
          message={t(`mySubmissions.emptyHint.${status}`)}
        />
      }
      onRefresh={onRefresh}
      hasFloatingButton
    />
  );

  return status === 'synced' ? (
    <CachedContent name="submissions">{list}</CachedContent>
  ) : (
    list
  );
};

export default StatusList;
