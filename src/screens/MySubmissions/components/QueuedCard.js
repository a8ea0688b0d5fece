import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DividedCard from '../../../components/DividedCard';
import SubmissionRow from '../../../components/submissions/SubmissionRow';
import Text from '../../../components/Text';
import { getRetryDelay } from '../../../domain/queue';
import useNow from '../../../hooks/useNow';
import { selectIsOnline } from '../../../store/connectivitySlice';
import { selectIsSending } from '../../../store/queueSlice';
import { makeStyles } from '../../../theme';

const CONNECTION_ERROR_CODES = [
  'network_error',
  'timeout',
  'unexpected_response',
];

const RetryCountdown = ({ record }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const secondCount = Math.ceil(getRetryDelay(record, useNow(1000)) / 1000);
  const reason = CONNECTION_ERROR_CODES.includes(record.errorCode)
    ? t('mySubmissions.retryReasonConnection')
    : t('mySubmissions.retryReasonServer');

  return (
    <Text variant="caption" color="textMuted" style={styles.countdown}>
      {secondCount > 60
        ? t('mySubmissions.retryInMinutes', {
            reason,
            count: Math.ceil(secondCount / 60),
          })
        : t('mySubmissions.retryInSeconds', { reason, count: secondCount })}
    </Text>
  );
};

const QueuedCard = ({ record }) => {
  const isOnline = useSelector(selectIsOnline);
  const isSending = useSelector(state => selectIsSending(state, record.id));

  return (
    <DividedCard>
      <SubmissionRow submission={record} />
      {isOnline && !isSending && record.failureCount > 0 && (
        <RetryCountdown record={record} />
      )}
    </DividedCard>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  countdown: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));

export default QueuedCard;
