import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import {
  buildSchedule,
  validateTaskValues,
} from '../../../domain/tasks/taskForm';
import { formatAssignees, formatPeriod } from '../../../i18n/formatTasks';
import { useListOverlappingTasksQuery } from '../../../store/endpoints/tasks';
import { selectDisplayNamesById } from '../../../store/selectors/tasks';

/** Warns that an assignee is already busy. It does not prevent saving. */
const OverlapNotice = ({ values, excludedTaskId }) => {
  const { t } = useTranslation();
  const namesById = useSelector(selectDisplayNamesById);
  const isScheduleInvalid = Object.keys(validateTaskValues(values)).some(
    name => name !== 'title',
  );
  const { currentData: tasks } = useListOverlappingTasksQuery(
    { ...buildSchedule(values), excludedTaskId },
    { skip: isScheduleInvalid },
  );

  if (!tasks?.length) {
    return null;
  }
  const [task, ...otherTasks] = tasks;
  const assigneeIds = task.assigneeIds.filter(id =>
    values.assigneeIds.includes(id),
  );

  return (
    <Notice
      tone="warning"
      message={t('tasks.editor.busy', {
        count: assigneeIds.length,
        names: formatAssignees({ assigneeIds }, namesById),
        title: task.title,
        period: formatPeriod(task),
      })}
    >
      {otherTasks.length > 0 && (
        <Text variant="captionStrong">
          {t('tasks.editor.moreOverlaps', { count: otherTasks.length })}
        </Text>
      )}
    </Notice>
  );
};

export default OverlapNotice;
