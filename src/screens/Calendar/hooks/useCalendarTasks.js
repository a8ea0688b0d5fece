import moment from 'moment';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { addToDay, listDays } from '../../../domain/days';
import { groupTasksByDay } from '../../../domain/tasks/schedule';
import { selectIsOnline } from '../../../store/connectivitySlice';
import { useListTasksQuery } from '../../../store/endpoints/tasks';
import {
  selectOwnTasks,
  selectTasksWithLocalWork,
} from '../../../store/selectors/tasks';

/** The tasks of the week or month around `selectedDay`. Until they load, the user's cached ones. */
const useCalendarTasks = ({ selectedDay, unit, assigneeIds }) => {
  const isOnline = useSelector(selectIsOnline);
  const days = useMemo(() => listDays(selectedDay, unit), [selectedDay, unit]);
  const query = useListTasksQuery(
    {
      endsAfter: moment(days[0]).toISOString(),
      startsBefore: moment(addToDay(days.at(-1), 1)).toISOString(),
      assigneeId: assigneeIds,
    },
    { skip: !isOnline },
  );
  const serverTasks = query.currentData;
  const tasks = useSelector(state =>
    serverTasks
      ? selectTasksWithLocalWork(state, serverTasks)
      : selectOwnTasks(state),
  );

  const tasksByDay = useMemo(() => {
    const matchesFilter = task =>
      assigneeIds.length === 0 ||
      task.assigneeIds.some(id => assigneeIds.includes(id));
    return groupTasksByDay(tasks.filter(matchesFilter), days);
  }, [tasks, days, assigneeIds]);

  return {
    tasksByDay,
    query,
    isLoading: query.isFetching && !serverTasks,
    // Offline, a banner says that only the cached tasks are shown.
    isComplete: Boolean(serverTasks) || !isOnline,
  };
};

export default useCalendarTasks;
