import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import { Column } from '../../../components/Layout';
import Notice from '../../../components/Notice';
import { summarizeToday } from '../../../domain/tasks/schedule';
import useNow from '../../../hooks/useNow';
import { selectUnreadableCount } from '../../../store/queueSlice';
import { selectOwnTasks } from '../../../store/selectors/tasks';
import { makeStyles } from '../../../theme';
import NextTaskRow from '../../Home/components/NextTaskRow';
import SharePdfCard from '../../SubmissionDetail/components/SharePdfCard';
import QueueSummary from './QueueSummary';

/** `trackedId` is a record that was just submitted. Unless it has failed, the header offers its PDF and the next of today's open tasks. */
const ListHeader = ({ status, records, trackedId, onSync }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const today = summarizeToday(useSelector(selectOwnTasks), now);
  const unreadableCount = useSelector(selectUnreadableCount);
  const hasNextSteps =
    Boolean(trackedId) && ['queued', 'synced'].includes(status);
  const hasNextTask = hasNextSteps && today.remainingCount > 0;
  const hasQueueSummary = status === 'queued' && records.length > 0;

  if (!hasNextSteps && !hasQueueSummary && unreadableCount === 0) {
    return null;
  }
  return (
    <Column gap="md" style={styles.header}>
      {hasNextSteps && <SharePdfCard submissionId={trackedId} />}
      {hasNextTask && (
        <Card>
          <NextTaskRow task={today.nextTask} now={now} />
        </Card>
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={t('mySubmissions.unreadable', { count: unreadableCount })}
        />
      )}
      {hasQueueSummary && <QueueSummary records={records} onSync={onSync} />}
    </Column>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));

export default ListHeader;
