import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import SubmissionRow from '../../../components/submissions/SubmissionRow';
import Text from '../../../components/Text';
import { getRetryDelay } from '../../../domain/queue';
import useNow from '../../../hooks/useNow';
import { selectIsOnline } from '../../../store/connectivitySlice';
import { selectIsSending } from '../../../store/queueSlice';
import {
  selectIsAwaitingWifi,
  selectMediaReferences,
  selectPendingMedia,
  selectRecordMedia,
} from '../../../store/selectors/media';
import { makeStyles } from '../../../theme';
import ThumbnailRow from './ThumbnailRow';
import UploadProgress from './UploadProgress';

const RETRY_REASON_KEYS = {
  media_missing: 'errors.media_missing',
  network_error: 'mySubmissions.retryReasonConnection',
  storage_read_failed: 'errors.storage_read_failed',
  timeout: 'mySubmissions.retryReasonConnection',
  unexpected_response: 'mySubmissions.retryReasonConnection',
};

const CardFooter = ({ text }) => {
  const styles = useStyles();

  return (
    <>
      <Divider />
      <Text variant="caption" color="textMuted" style={styles.footer}>
        {text}
      </Text>
    </>
  );
};

const RetryCountdown = ({ record }) => {
  const { t } = useTranslation();
  const secondCount = Math.ceil(getRetryDelay(record, useNow(1000)) / 1000);
  const reason = t(
    RETRY_REASON_KEYS[record.errorCode] ?? 'mySubmissions.retryReasonServer',
  );
  const text =
    secondCount > 60
      ? t('mySubmissions.retryInMinutes', {
          reason,
          count: Math.ceil(secondCount / 60),
        })
      : t('mySubmissions.retryInSeconds', { reason, count: secondCount });

  return <CardFooter text={text} />;
};

const QueuedCard = ({ record }) => {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const isSending = useSelector(state => selectIsSending(state, record.id));
  const references = useSelector(state => selectMediaReferences(state, record));
  const mediaList = useSelector(
    state => selectRecordMedia(state, record),
    shallowEqual,
  );
  const isAwaitingWifi = useSelector(state =>
    selectPendingMedia(state, record).some(media =>
      selectIsAwaitingWifi(state, media),
    ),
  );
  const isUploading = isSending && mediaList.length > 0;
  const isIdle = isOnline && !isSending;

  return (
    <Card>
      <SubmissionRow submission={record} showsStatus />
      {isUploading && <UploadProgress mediaList={mediaList} />}
      {!isUploading && references.length > 0 && (
        <ThumbnailRow references={references} />
      )}
      {isIdle && record.failureCount > 0 && <RetryCountdown record={record} />}
      {isIdle && isAwaitingWifi && (
        <CardFooter text={t('mySubmissions.awaitingWifi')} />
      )}
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));

export default QueuedCard;
