import { changeTaskStatus } from '../../api/tasks';
import { replaceCachedTask } from './taskCache';

/** A task that was deleted or reassigned has no status left to change. */
const ignoreMissingTask = error => {
  if (error.code === 'not_found') {
    return null;
  }
  throw error;
};

const sendStatusChange = async (scope, [record]) => {
  const task = await changeTaskStatus(scope.api, {
    id: record.id,
    action: record.taskAction,
  }).catch(ignoreMissingTask);
  await replaceCachedTask(scope, record.id, task);
  return [{ record, error: null }];
};

export const planTaskStatusJobs = records =>
  records.map(record => ({ records: [record], sendRecords: sendStatusChange }));
