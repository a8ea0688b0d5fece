import { fetchOwnTasks } from '../../api/tasks';
import { updateTaskReminders } from './taskCache';

/** @type {import('../cachedResources').CachedResource[]} */
export const TASK_RESOURCES = [
  { name: 'tasks', fetchEntry: fetchOwnTasks, onChanged: updateTaskReminders },
];
