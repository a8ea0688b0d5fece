import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import EmptyState from '../../components/states/EmptyState';
import QueryContent from '../../components/states/QueryContent';
import { selectRecord } from '../../store/queueSlice';
import RejectionNotice from './components/RejectionNotice';
import TaskDetail from './components/TaskDetail';
import useTask from './hooks/useTask';

/** Route params: `taskId`. */
const TaskDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { taskId } = route.params;
  const { task, query, isMissing } = useTask(taskId);
  const statusChange = useSelector(state => selectRecord(state, taskId));

  if (isMissing) {
    return (
      <Screen title={t('tasks.title')}>
        <ScrollContent>
          <RejectionNotice record={statusChange} />
          <EmptyState
            icon="calendar-remove-outline"
            tone="textMuted"
            title={t('tasks.missing')}
            message={t('tasks.missingHint')}
            action={{ label: t('common.close'), onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  if (!task) {
    return (
      <Screen title={t('tasks.title')}>
        <QueryContent query={query} />
      </Screen>
    );
  }
  return <TaskDetail task={task} statusChange={statusChange} />;
};

export default TaskDetailScreen;
