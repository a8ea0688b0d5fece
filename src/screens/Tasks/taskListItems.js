import { insertHeadings } from '../../domain/lists';
import { isOverdue, OPEN_STATUSES } from '../../domain/tasks/status';
import i18next from '../../i18n';
import { formatRelativeDay } from '../../i18n/format';

export const TAB_QUERIES = {
  open: { status: OPEN_STATUSES, order: 'asc' },
  done: { status: ['done'], order: 'desc' },
  cancelled: { status: ['cancelled'], order: 'desc' },
};

const buildDayRow = (task, day) => ({
  id: task.id,
  task,
  sectionTitle: formatRelativeDay(day),
});

const listOpenRows = (tasks, now) => {
  const overdueRows = tasks
    .filter(task => isOverdue(task, now))
    .map(task => ({
      id: task.id,
      task,
      sectionTitle: i18next.t('tasks.status.overdue'),
      showsDay: true,
    }));
  // A task that started on an earlier day and has not ended is listed under today.
  const dueRows = tasks
    .filter(task => !isOverdue(task, now))
    .map(task => buildDayRow(task, Math.max(Date.parse(task.start), now)));

  return [...overdueRows, ...dueRows];
};

/** A tab's tasks under a heading for each day. The open tab starts with the overdue tasks. */
export const buildListItems = (tab, tasks, now) =>
  insertHeadings(
    tab === 'open'
      ? listOpenRows(tasks, now)
      : tasks.map(task => buildDayRow(task, task.start)),
    row => row.sectionTitle,
  );
