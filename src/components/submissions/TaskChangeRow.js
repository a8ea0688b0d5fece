import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatPair, formatShortTimestamp } from '../../i18n/format';
import { ROUTES } from '../../navigation/routes';
import ListRow from '../ListRow';

const ICONS = {
  complete: 'check-circle-outline',
  start: 'play-circle-outline',
};

/** An unsent change of a task's status. It opens the task. */
const TaskChangeRow = ({ record, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { taskId, taskAction, title, updatedAt } = record;

  return (
    <ListRow
      icon={ICONS[taskAction]}
      title={title}
      subtitle={formatPair(
        t(`tasks.queued.${taskAction}`),
        formatShortTimestamp(updatedAt),
      )}
      onPress={() => navigation.navigate(ROUTES.taskDetail, { taskId })}
      {...props}
    />
  );
};

export default TaskChangeRow;
