import { createSelector } from '@reduxjs/toolkit';
import { applyLocalWork } from '../../domain/tasks/status';
import { selectCachedItems } from '../cachesSlice';
import { selectRecords } from '../queueSlice';
import { selectDirectory } from './directory';
import { selectCachedSubmissions } from './submissions';

const selectLocalWorkByTaskId = createSelector(
  [selectRecords, selectCachedSubmissions],
  (records, submissions) => {
    // An edit or deletion of a synced submission does not affect its task.
    const newRecords = records.filter(record => !record.baseRevisionId);
    const itemsByTaskId = {};
    for (const item of [...newRecords, ...submissions]) {
      if (item.taskId) {
        itemsByTaskId[item.taskId] ??= [];
        itemsByTaskId[item.taskId].push(item);
      }
    }
    return itemsByTaskId;
  },
);

/** `(state, tasks)`: the server's `tasks` with this phone's unsynced work applied. */
export const selectTasksWithLocalWork = createSelector(
  [selectLocalWorkByTaskId, (_, tasks) => tasks],
  (itemsByTaskId, tasks) =>
    tasks.map(task => applyLocalWork(task, itemsByTaskId[task.id])),
);

/** The user's cached tasks, sorted by start. */
export const selectOwnTasks = state =>
  selectTasksWithLocalWork(state, selectCachedItems(state, 'tasks'));

export const selectOwnTask = (state, id) =>
  selectOwnTasks(state).find(task => task.id === id);

export const selectDisplayNamesById = createSelector([selectDirectory], users =>
  Object.fromEntries(users.map(user => [user.id, user.displayName])),
);
