import { getDueSection } from '../../domain/tasks/schedule';
import { OPEN_STATUSES } from '../../domain/tasks/status';
import i18next from '../../i18n';
import { formatRelativeDay } from '../../i18n/format';

export const TAB_QUERIES = {
  open: { status: OPEN_STATUSES, order: 'asc' },
  done: { status: ['done'], order: 'desc' },
  cancelled: { status: ['cancelled'], order: 'desc' },
};

const DUE_SECTIONS = ['overdue', 'today', 'upcoming'];

const insertHeadings = rows =>
  rows.flatMap(({ task, heading, showsDay }, index) => [
    ...(heading === rows[index - 1]?.heading
      ? []
      : [{ id: heading, type: 'heading', heading }]),
    { id: task.id, type: 'task', task, showsDay },
  ]);

const listOpenRows = (tasks, now) =>
  tasks
    .map(task => ({ task, section: getDueSection(task, now) }))
    .sort(
      (first, second) =>
        DUE_SECTIONS.indexOf(first.section) -
        DUE_SECTIONS.indexOf(second.section),
    )
    .map(({ task, section }) => ({
      task,
      heading: i18next.t(`tasks.sections.${section}`),
      showsDay: section !== 'today',
    }));

/** A tab's tasks under their headings: by due time for the open tab, and otherwise by day. */
export const buildListItems = (tab, tasks, now) =>
  insertHeadings(
    tab === 'open'
      ? listOpenRows(tasks, now)
      : tasks.map(task => ({ task, heading: formatRelativeDay(task.start) })),
  );
