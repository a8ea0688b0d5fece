import { hasRight } from '../rights';

/**
 * A task with this phone's unsynced work applied.
 *
 * @typedef {object} LocalTaskAttributes
 * @property {boolean} [isCompletionPending] It is done here, and the server does not know yet.
 * @property {string} [draftId] Its form's draft.
 * @property {import('../queue').LocalRecord} [rejectedRecord] Its submission, if the server refused it.
 */

export const OPEN_STATUSES = ['planned', 'inProgress'];

export const isOpenTask = task => OPEN_STATUSES.includes(task.status);

export const isOverdue = (task, now) =>
  isOpenTask(task) && Date.parse(task.end) < now;

export const isTaskStatusChange = record =>
  record.operation === 'changeTaskStatus';

export const canViewTeamTasks = user =>
  hasRight(user, 'planTasks') || hasRight(user, 'viewAll');

/** The task's status, or `donePending` or `overdue`. */
export const getDisplayStatus = (task, now) => {
  if (task.isCompletionPending) {
    return 'donePending';
  }
  return task.status === 'planned' && isOverdue(task, now)
    ? 'overdue'
    : task.status;
};

const isRejected = record => record.failureKind === 'rejected';

// `item` is a local record or a synced submission. The first rule that an item matches applies.
const LOCAL_RULES = [
  {
    // Until the tasks are refreshed, only the cached submission shows the completion.
    // One received before the task's last edit left the task open, as after a reassignment.
    isMatch: (item, task) =>
      item.status === 'synced' &&
      (!item.receivedAt ||
        Date.parse(item.receivedAt) >= Date.parse(task.updatedAt)),
    getAttributes: item => ({ status: 'done', submissionId: item.id }),
  },
  {
    isMatch: item => isRejected(item) && !isTaskStatusChange(item),
    getAttributes: item => ({ rejectedRecord: item }),
  },
  {
    isMatch: item =>
      item.operation === 'saveSubmission' && item.status !== 'draft',
    getAttributes: item => ({
      status: 'done',
      isCompletionPending: true,
      submissionId: item.id,
    }),
  },
  {
    isMatch: item => item.taskAction === 'complete' && !isRejected(item),
    getAttributes: () => ({ status: 'done', isCompletionPending: true }),
  },
  {
    isMatch: item => item.status === 'draft',
    getAttributes: item => ({ status: 'inProgress', draftId: item.id }),
  },
  {
    isMatch: item => item.taskAction === 'start',
    getAttributes: () => ({ status: 'inProgress' }),
  },
];

/** `items` are the local records and cached submissions that have the task's id as `taskId`. */
export const applyLocalWork = (task, items) => {
  if (!items || !isOpenTask(task)) {
    return task;
  }
  for (const { isMatch, getAttributes } of LOCAL_RULES) {
    const match = items.find(item => isMatch(item, task));
    if (match) {
      return { ...task, ...getAttributes(match) };
    }
  }
  return task;
};
