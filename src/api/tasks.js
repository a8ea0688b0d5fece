import moment from 'moment';
import { fetchIfChanged, getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const MAX_PAGE_SIZE = 5000;
const CACHED_HISTORY_DAYS = 35;
// The API repeats a list parameter's name, without axios's default brackets.
const REPEATED_PARAMS = { indexes: null };

/** @returns {Promise<Schemas['Page_TaskRead_']>} */
export const listTaskPage = async (api, params) =>
  getBodyWith(
    'items',
    await api.get('/tasks', { params, paramsSerializer: REPEATED_PARAMS }),
  );

/** @returns {Promise<Schemas['TaskRead'][]>} */
export const listAllTasks = async (api, params) => {
  const { items, nextCursor } = await listTaskPage(api, {
    ...params,
    limit: MAX_PAGE_SIZE,
  });
  return nextCursor
    ? items.concat(await listAllTasks(api, { ...params, cursor: nextCursor }))
    : items;
};

/** The user's open tasks and recently closed ones. */
export const fetchOwnTasks = async (api, { etag, userId }) => {
  const params = {
    assigneeId: userId,
    endsAfter: moment()
      .startOf('day')
      .subtract(CACHED_HISTORY_DAYS, 'days')
      .toISOString(),
    includeOverdue: true,
    limit: MAX_PAGE_SIZE,
  };
  const entry = await fetchIfChanged(api, { url: '/tasks', params, etag });
  if (!entry?.data.nextCursor) {
    return entry;
  }

  // The first page's ETag does not cover the later pages, so it is not stored.
  const laterItems = await listAllTasks(api, {
    ...params,
    cursor: entry.data.nextCursor,
  });
  return { etag: null, data: { items: entry.data.items.concat(laterItems) } };
};

/** @returns {Promise<Schemas['TaskRead']>} */
export const getTask = async (api, id) =>
  getBodyWith('assigneeIds', await api.get(`/tasks/${id}`));

/** @param {Schemas['OverlapQuery']} body */
export const listOverlappingTasks = async (api, body) =>
  getBodyWith('items', await api.post('/tasks/overlaps', body)).items;

/** @param {Schemas['TaskCreate']} body */
export const createTask = async (api, body) =>
  getBodyWith('assigneeIds', await api.post('/tasks', body));

/** `changes` are attributes of TaskUpdate that the user made to `task` at `updatedAt`. */
export const updateTask = async (api, { task, changes, scope, updatedAt }) => {
  const sentAt = new Date().toISOString();
  const body = {
    ...changes,
    scope,
    baseUpdatedAt: task.updatedAt,
    updatedAt: updatedAt ?? sentAt,
    sentAt,
  };
  return getBodyWith('assigneeIds', await api.patch(`/tasks/${task.id}`, body));
};

/** `action` is start, complete or cancel. Only cancel takes a `scope`. */
export const changeTaskStatus = async (api, { id, action, scope }) =>
  getBodyWith(
    'assigneeIds',
    await api.post(`/tasks/${id}/${action}`, undefined, { params: { scope } }),
  );

export const deleteTask = async (api, { id, scope }) => {
  await api.delete(`/tasks/${id}`, { params: { scope } });
};
