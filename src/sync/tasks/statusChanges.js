import { v4 as generateUuid } from 'uuid';
import { transitionRecord } from '../../domain/queue';
import { updateTaskReminders } from '../notifications/reminders';
import { processQueue } from '../queueWorker';
import { storeRecords } from '../records';
import { createUserThunk } from '../userScope';

/** `taskAction` is start or complete. It replaces the task's earlier unsent change. */
export const queueTaskStatusChange = createUserThunk(
  async (scope, task, taskAction) => {
    const change = {
      id: task.id,
      operation: 'changeTaskStatus',
      taskId: task.id,
      taskAction,
      title: task.title,
      updatedAt: new Date().toISOString(),
    };
    const event = { type: 'submitted', revisionId: generateUuid() };
    await scope.runExclusive(() =>
      storeRecords(scope, [transitionRecord(change, event)]),
    );

    processQueue(scope);
    await updateTaskReminders(scope);
  },
);
