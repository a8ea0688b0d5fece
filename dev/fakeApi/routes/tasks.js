import { buildTask } from '../../testing/taskBuilders';
import {
  buildErrorResponse,
  buildPageResponse,
  buildResponse,
} from '../responses';

const matchesAny = (filter, values) => {
  const acceptedValues = [filter ?? []].flat();
  return (
    acceptedValues.length === 0 ||
    values.some(value => acceptedValues.includes(value))
  );
};

const withTask = handleRequest => request => {
  const task = request.data.tasks.find(
    ({ id }) => id === request.pathParams[0],
  );
  return task
    ? handleRequest(task, request)
    : buildErrorResponse(404, 'not_found');
};

const createStatusHandler = status =>
  withTask(task => buildResponse(Object.assign(task, { status })));

export default {
  'GET /tasks': ({ data, query }) =>
    buildPageResponse(
      data.tasks.filter(
        task =>
          matchesAny(query.assigneeId, task.assigneeIds) &&
          matchesAny(query.status, [task.status]),
      ),
    ),

  'POST /tasks': ({ data, user, body }) => {
    const task = buildTask(user, body);
    data.tasks.push(task);
    return { status: 201, data: task };
  },

  'POST /tasks/overlaps': () => buildPageResponse([]),

  'GET /tasks/{task_id}': withTask(buildResponse),

  'PATCH /tasks/{task_id}': withTask((task, { body }) => {
    const changes = Object.entries(body).filter(([name]) => name in task);
    return buildResponse(Object.assign(task, Object.fromEntries(changes)));
  }),

  'DELETE /tasks/{task_id}': withTask((task, { data }) => {
    data.tasks = data.tasks.filter(other => other !== task);
    return { status: 204, data: '' };
  }),

  'POST /tasks/{task_id}/start': withTask(task => {
    if (task.status === 'planned') {
      task.status = 'inProgress';
    }
    return buildResponse(task);
  }),

  'POST /tasks/{task_id}/complete': createStatusHandler('done'),

  'POST /tasks/{task_id}/cancel': createStatusHandler('cancelled'),
};
