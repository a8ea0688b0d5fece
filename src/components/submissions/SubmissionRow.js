import { useNavigation } from '@react-navigation/native';
import { isTaskStatusChange } from '../../domain/tasks/status';
import { formatPair, formatShortTimestamp } from '../../i18n/format';
import { ROUTES } from '../../navigation/routes';
import ListRow from '../ListRow';
import SubmissionStatusTag from './SubmissionStatusTag';
import TaskChangeRow from './TaskChangeRow';

/** A submission or local record, which opens its detail. Other props override ListRow's. */
const SubmissionRow = ({ submission, showsStatus, ...props }) => {
  const navigation = useNavigation();
  const tag = showsStatus && <SubmissionStatusTag submission={submission} />;
  if (isTaskStatusChange(submission)) {
    return <TaskChangeRow record={submission} tag={tag} {...props} />;
  }

  const { id, title, templateName, status, createdAt, updatedAt } = submission;
  const time = formatShortTimestamp(
    status === 'synced' ? createdAt : updatedAt,
  );

  return (
    <ListRow
      icon="clipboard-text-outline"
      title={title}
      subtitle={title === templateName ? time : formatPair(templateName, time)}
      tag={tag}
      onPress={() =>
        navigation.navigate(ROUTES.submissionDetail, { submissionId: id })
      }
      {...props}
    />
  );
};

export default SubmissionRow;
