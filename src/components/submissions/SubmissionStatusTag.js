import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsSending } from '../../store/queueSlice';
import Tag from '../Tag';

const APPEARANCES = {
  deleted: { icon: 'trash-can-outline', tone: 'error' },
  deleting: { icon: 'trash-can-outline', tone: 'warning' },
  draft: { icon: 'pencil-outline', tone: 'textMuted' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  queued: { icon: 'clock-outline', tone: 'warning' },
  sending: { icon: 'arrow-up', tone: 'accent' },
  synced: { icon: 'check', tone: 'success' },
};

const getDisplayStatus = ({ status, operation, deletedAt }, isSending) => {
  if (deletedAt) {
    return 'deleted';
  }
  if (status !== 'queued') {
    return status;
  }
  if (operation === 'deleteSubmission') {
    return 'deleting';
  }
  return isSending ? 'sending' : 'queued';
};

/** `submission` is a local record or a submission from the server. */
const SubmissionStatusTag = ({ submission }) => {
  const { t } = useTranslation();
  const isSending = useSelector(state => selectIsSending(state, submission.id));
  const status = getDisplayStatus(submission, isSending);

  return (
    <Tag label={t(`submission.status.${status}`)} {...APPEARANCES[status]} />
  );
};

export default SubmissionStatusTag;
