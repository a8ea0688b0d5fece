import { fetchOwnTasks } from '../../api/tasks';
import { updateTaskReminders } from '../notifications/reminders';

/** @type {import('../cachedResources').CachedResource[]} */
export const TASK_RESOURCES = [
  { name: 'tasks', fetchEntry: fetchOwnTasks, onChanged: updateTaskReminders },
];
