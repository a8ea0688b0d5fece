import moment from 'moment';
import { addToDay, getDay } from '../days';
import { isOpenTask, isOverdue } from './status';

/** Maps each of `days` to its tasks. A task over midnight belongs to every day that it overlaps. */
export const groupTasksByDay = (tasks, days) => {
  const periods = tasks.map(task => ({
    task,
    start: Date.parse(task.start),
    end: Date.parse(task.end),
  }));

  return Object.fromEntries(
    days.map(day => {
      const dayStart = moment(day).valueOf();
      const dayEnd = moment(addToDay(day, 1)).valueOf();
      return [
        day,
        periods
          .filter(({ start, end }) => start < dayEnd && end > dayStart)
          .map(({ task }) => task),
      ];
    }),
  );
};

/** `tasks` are sorted by start. */
export const summarizeToday = (tasks, now) => {
  const today = getDay(now);
  const todayTasks = groupTasksByDay(tasks, [today])[today].filter(
    task => task.status !== 'cancelled',
  );
  const remainingTasks = todayTasks.filter(isOpenTask);
  const overdueTasks = tasks.filter(task => isOverdue(task, now));

  return {
    totalCount: todayTasks.length,
    remainingCount: remainingTasks.length,
    overdueCount: overdueTasks.length,
    lastEnd: Math.max(...remainingTasks.map(task => Date.parse(task.end))),
    nextTask:
      remainingTasks.find(task => task.status === 'inProgress') ??
      remainingTasks[0] ??
      overdueTasks.at(-1) ??
      tasks.find(isOpenTask),
  };
};

/** The `{ start, end }` that begins at `start` and is as long as `period`. */
export const movePeriod = (period, start) => ({
  start: moment(start).toISOString(),
  end: moment(start).add(moment(period.end).diff(period.start)).toISOString(),
});

/** Both offsets are in wall-clock time, which differs from elapsed time across a clock change. */
export const shiftPeriod = (period, { dayOffset, minuteOffset }) => {
  const start = moment(period.start).add(dayOffset, 'days');
  return movePeriod(period, start.minutes(start.minutes() + minuteOffset));
};
