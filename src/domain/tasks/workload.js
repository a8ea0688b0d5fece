import moment from 'moment';
import { addToDay } from '../days';
import { groupTasksByDay } from './schedule';
import { isOpenTask, isOverdue } from './status';

const MS_PER_MINUTE = 60000;

const groupByAssignee = tasks => {
  const tasksByUserId = {};
  for (const task of tasks) {
    for (const userId of task.assigneeIds) {
      tasksByUserId[userId] ??= [];
      tasksByUserId[userId].push(task);
    }
  }
  return tasksByUserId;
};

/** Counts only the part of each task that lies within `days`. */
const sumMinutes = (tasks, days) => {
  const rangeStart = moment(days[0]).valueOf();
  const rangeEnd = moment(addToDay(days.at(-1), 1)).valueOf();
  const getDurationMs = ({ start, end }) =>
    Math.min(Date.parse(end), rangeEnd) -
    Math.max(Date.parse(start), rangeStart);

  return (
    tasks.reduce((sum, task) => sum + getDurationMs(task), 0) / MS_PER_MINUTE
  );
};

/**
 * `{ user, tasks }` for each of `users` who is active or still has tasks.
 * Cancelled tasks are left out.
 */
export const listAssignments = (users, tasksByDay) => {
  const tasks = [...new Set(Object.values(tasksByDay).flat())];
  const tasksByUserId = groupByAssignee(
    tasks.filter(task => task.status !== 'cancelled'),
  );

  return users
    .map(user => ({ user, tasks: tasksByUserId[user.id] ?? [] }))
    .filter(
      assignment => assignment.user.active || assignment.tasks.length > 0,
    );
};

/** `tasks` must each overlap `days`. */
export const calculateWorkload = (tasks, days) => ({
  tasksByDay: groupTasksByDay(tasks, days),
  minuteCount: sumMinutes(tasks, days),
});

/** One display status for a day's tasks: overdue if any is, done if all are, and otherwise planned. */
export const getCombinedStatus = (tasks, now) => {
  if (tasks.some(task => isOverdue(task, now))) {
    return 'overdue';
  }
  return tasks.some(isOpenTask) ? 'planned' : 'done';
};
