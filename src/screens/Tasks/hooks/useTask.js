import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useGetTaskQuery } from '../../../store/endpoints/tasks';
import {
  selectOwnTask,
  selectTasksWithLocalWork,
} from '../../../store/selectors/tasks';

/** The cached task, else the server's. `isMissing` means that it was deleted or is not visible. */
const useTask = id => {
  const cachedTask = useSelector(state => selectOwnTask(state, id));
  const query = useGetTaskQuery(id, { skip: Boolean(cachedTask) });
  const serverTasks = useMemo(
    () => (query.currentData ? [query.currentData] : []),
    [query.currentData],
  );
  const [serverTask] = useSelector(state =>
    selectTasksWithLocalWork(state, serverTasks),
  );

  return {
    query,
    task: cachedTask ?? serverTask,
    isMissing: !cachedTask && query.error?.code === 'not_found',
  };
};

export default useTask;
