import { useSelector } from 'react-redux';
import CachedContent from '../../../components/states/CachedContent';
import useSyncNow from '../../../hooks/useSyncNow';
import { selectOwnTasks } from '../../../store/selectors/tasks';
import { TAB_QUERIES } from '../taskListItems';
import TaskList from './TaskList';

const OwnTaskList = ({ tab }) => {
  const { status, order } = TAB_QUERIES[tab];
  const tasks = useSelector(selectOwnTasks).filter(task =>
    status.includes(task.status),
  );
  const [startSync] = useSyncNow();

  return (
    <CachedContent name="tasks">
      <TaskList
        tab={tab}
        tasks={order === 'asc' ? tasks : tasks.reverse()}
        onRefresh={startSync}
      />
    </CachedContent>
  );
};

export default OwnTaskList;
