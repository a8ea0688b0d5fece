import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import PagedList from '../../../components/screen/PagedList';
import { useListTaskPagesInfiniteQuery } from '../../../store/endpoints/tasks';
import { selectTasksWithLocalWork } from '../../../store/selectors/tasks';
import { TAB_QUERIES } from '../taskListItems';
import TaskList from './TaskList';

const TeamTaskList = ({ tab }) => {
  const query = useListTaskPagesInfiniteQuery(TAB_QUERIES[tab]);
  const pages = query.currentData?.pages;
  const serverTasks = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );
  const tasks = useSelector(state =>
    selectTasksWithLocalWork(state, serverTasks),
  );

  return (
    <TaskList
      ListComponent={PagedList}
      query={query}
      tab={tab}
      tasks={tasks}
      showsAssignees
    />
  );
};

export default TeamTaskList;
