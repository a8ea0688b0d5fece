import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DividedCard from '../../../components/DividedCard';
import { Column, Row } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import TaskStatusTag from '../../../components/tasks/TaskStatusTag';
import Text from '../../../components/Text';
import { getDisplayStatus } from '../../../domain/tasks/status';
import useNow from '../../../hooks/useNow';
import { formatPeriod, formatRecurrence } from '../../../i18n/formatTasks';
import { selectDisplayNamesById } from '../../../store/selectors/tasks';
import { selectTemplates } from '../../../store/selectors/templates';

const TaskSummary = ({ task }) => {
  const { t } = useTranslation();
  const now = useNow();
  const completerName = useSelector(selectDisplayNamesById)[task.completedBy];
  const template = useSelector(selectTemplates).find(
    ({ id }) => id === task.templateId,
  );

  return (
    <DividedCard>
      <Column gap="sm" padding="lg">
        <Row wrap gap="sm">
          <TaskStatusTag status={getDisplayStatus(task, now)} />
          {Boolean(completerName) && (
            <Text variant="caption" color="textMuted">
              {t('tasks.completedBy', { name: completerName })}
            </Text>
          )}
        </Row>
        <Text role="heading" variant="pageTitle">
          {task.title}
        </Text>
        {Boolean(task.notes) && <Text selectable>{task.notes}</Text>}
      </Column>
      <ListRow
        icon={task.recurrence ? 'repeat' : 'clock-outline'}
        title={formatPeriod(task)}
        subtitle={task.recurrence && formatRecurrence(task.recurrence)}
      />
      {task.templateId && (
        <ListRow
          icon="clipboard-text-outline"
          title={template?.name ?? t('tasks.formUnavailable')}
          subtitle={t('tasks.form')}
        />
      )}
    </DividedCard>
  );
};

export default TaskSummary;
