import { addTask } from '../../../dev/testing/taskBuilders';
import TestPhone, { advanceTime } from '../../../dev/testing/TestPhone';
import { selectUnsentCount } from '../../store/queueSlice';
import { selectOwnTask } from '../../store/selectors/tasks';
import { syncNow } from '../synchronize';
import { queueTaskStatusChange } from './statusChanges';

const createPhoneWithTask = async () => {
  const phone = await TestPhone.create();
  const task = addTask(phone);
  await phone.signIn(phone.user);
  return { phone, task };
};

test('an offline start survives a restart and is sent on reconnect', async () => {
  const { phone, task } = await createPhoneWithTask();
  await phone.setOnline(false);
  await phone.dispatch(queueTaskStatusChange(task, 'start'));
  await phone.restartApp();
  expect(phone.selectState(selectOwnTask, task.id).status).toBe('inProgress');

  await phone.setOnline(true);
  await phone.dispatch(syncNow());

  expect(task.status).toBe('inProgress');
  expect(phone.selectState(selectUnsentCount)).toBe(0);
});

test('the status change of a deleted task leaves the queue', async () => {
  const { phone, task } = await createPhoneWithTask();
  phone.api.data.tasks = [];

  await phone.dispatch(queueTaskStatusChange(task, 'complete'));
  await advanceTime();

  expect(phone.selectState(selectUnsentCount)).toBe(0);
  expect(phone.selectState(selectOwnTask, task.id)).toBeUndefined();
});

test('a status change stays queued when a proxy answers 200 with {}', async () => {
  const { phone, task } = await createPhoneWithTask();
  phone.api.interceptRequests('POST /tasks', () => ({ status: 200, data: {} }));

  await phone.dispatch(queueTaskStatusChange(task, 'complete'));
  await phone.dispatch(syncNow());

  expect(phone.selectState(selectOwnTask, task.id)).toMatchObject({
    status: 'done',
    isCompletionPending: true,
  });
});

test('an acknowledged submission completes the task before the next refresh', async () => {
  const { phone, task } = await createPhoneWithTask();

  const submissionId = await phone.submitDraft({ taskId: task.id });

  expect(phone.selectState(selectOwnTask, task.id)).toEqual({
    ...task,
    status: 'done',
    submissionId,
  });
});
