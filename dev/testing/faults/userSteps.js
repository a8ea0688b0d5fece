import fc from 'fast-check';
import { Buffer } from 'node:buffer';
import { v4 as generateUuid } from 'uuid';
import { selectCachedSubmission } from '../../../src/store/selectors/submissions';
import { selectOwnTask } from '../../../src/store/selectors/tasks';
import { saveDraft, submitDraft } from '../../../src/sync/drafts';
import {
  discardRecord,
  queueSubmissionDeletion,
  reopenRecord,
  startSubmissionEdit,
} from '../../../src/sync/submissionChanges';
import { queueTaskStatusChange } from '../../../src/sync/tasks/statusChanges';

/**
 * What the app has promised the user about one submission. The model is a list of these.
 *
 * @typedef {object} Expectation
 * @property {string} id
 * @property {string} userId
 * @property {object[]} syncedValues The values of each revision that the app showed as synced.
 * @property {{ type: 'draft' | 'write' | 'deletion', values: object } | null} change The latest change.
 * @property {Map<string, Buffer>} contentsByMediaId
 */

// The video takes two parts.
const MEDIA_BYTES = { photo: 64, video: 513 * 1024 };
const MAX_MEDIA_COUNTS = { photo: 3, video: 1 };
const TASK_TRANSITIONS = {
  planned: { taskAction: 'start', nextStatus: 'inProgress' },
  inProgress: { taskAction: 'complete', nextStatus: 'done' },
};

const pickExpectation = ({ phone, model }, index, isEligible) => {
  const candidates = model.filter(
    expectation =>
      expectation.userId === phone.user.id && isEligible(expectation),
  );
  return candidates.at(-1 - (index % candidates.length));
};

const addExpectation = ({ phone, model }) => {
  const expectation = {
    id: generateUuid(),
    userId: phone.user.id,
    syncedValues: [],
    change: null,
    contentsByMediaId: new Map(),
  };
  model.push(expectation);
  return expectation;
};

/** Resolves to whether `action` took effect. After a kill either result is correct, so `isStored(record)` decides. */
const dispatchChange = async (phone, expectation, { action, isStored }) => {
  const outcome = await phone.runAction(() => phone.dispatch(action));
  return outcome === 'killed'
    ? isStored(phone.readStoredRecord(expectation))
    : outcome === 'succeeded';
};

const buildValues = async ({ phone, stepIndex }, expectation, mediaKinds) => {
  const values = { ...expectation.change?.values, store: `Step ${stepIndex}` };
  for (const kind of mediaKinds) {
    const content = Buffer.alloc(MEDIA_BYTES[kind], generateUuid());
    await phone.runAction(async () => {
      const submissionId = expectation.id;
      const item = await phone.storeMedia({ submissionId, kind, content });
      expectation.contentsByMediaId.set(item.mediaId, content);
      values[kind] = [...(values[kind] ?? []), item].slice(
        -MAX_MEDIA_COUNTS[kind],
      );
    });
  }
  return values;
};

const fillForm = async (context, { index, isNew, isSubmitted, mediaKinds }) => {
  const { phone } = context;
  const isDraft = ({ change }) => change?.type === 'draft';
  const expectation =
    (!isNew && pickExpectation(context, index, isDraft)) ||
    addExpectation(context);
  const values = await buildValues(context, expectation, mediaKinds);
  const input = phone.buildInput({ id: expectation.id, values });

  const isApplied = await dispatchChange(phone, expectation, {
    action: isSubmitted ? submitDraft(input) : saveDraft(input),
    isStored: record => record?.values.store === values.store,
  });
  if (isApplied) {
    expectation.change = { type: isSubmitted ? 'write' : 'draft', values };
  }
};

const changeSyncedSubmission = async (context, { index, type }) => {
  const { phone } = context;
  const findSubmission = ({ id }) =>
    !phone.getRecord(id) && phone.selectState(selectCachedSubmission, id);
  const expectation = pickExpectation(context, index, findSubmission);
  if (!expectation) {
    return;
  }

  if (expectation.change) {
    expect(expectation.change.type).toBe('write');
    expectation.syncedValues.push(expectation.change.values);
    expectation.change = null;
  }
  const submission = findSubmission(expectation);
  expect(submission.values).toEqual(expectation.syncedValues.at(-1));

  const isApplied = await dispatchChange(phone, expectation, {
    action:
      type === 'draft'
        ? startSubmissionEdit(submission)
        : queueSubmissionDeletion(submission),
    isStored: Boolean,
  });
  if (isApplied) {
    expectation.change = { type, values: submission.values };
  }
};

const reopenWrite = async (context, { index }) => {
  const { phone } = context;
  const expectation = pickExpectation(
    context,
    index,
    ({ id, change }) => change?.type === 'write' && phone.getRecord(id),
  );
  if (!expectation) {
    return;
  }

  const isApplied = await dispatchChange(phone, expectation, {
    action: reopenRecord(expectation.id),
    isStored: record => record?.status === 'draft',
  });
  if (isApplied) {
    expectation.change.type = 'draft';
  }
};

const discardChange = async (context, { index }) => {
  const { phone } = context;
  const expectation = pickExpectation(context, index, ({ id }) =>
    phone.getRecord(id),
  );
  if (!expectation) {
    return;
  }

  // A record that was being sent can also disappear through its acknowledgement.
  const { isOutcomeUnknown } = phone.getRecord(expectation.id);
  const isApplied = await dispatchChange(phone, expectation, {
    action: discardRecord(expectation.id),
    isStored: record => !record && !isOutcomeUnknown,
  });
  if (isApplied) {
    expectation.change = null;
  }
};

const advanceTask = async ({ phone, statusesByTaskId }, { index }) => {
  const ownTasks = phone.listOwnTasks();
  const { id } = ownTasks[index % ownTasks.length];
  const task = phone.selectState(selectOwnTask, id);
  if (!(task?.status in TASK_TRANSITIONS)) {
    return;
  }
  expect(task.status).toBe(statusesByTaskId.get(id) ?? 'planned');

  const { taskAction, nextStatus } = TASK_TRANSITIONS[task.status];
  const isApplied = await dispatchChange(
    phone,
    { id, userId: phone.user.id },
    {
      action: queueTaskStatusChange(task, taskAction),
      isStored: record => record?.taskAction === taskAction,
    },
  );
  if (isApplied) {
    statusesByTaskId.set(id, nextStatus);
  }
};

const index = fc.nat(5);

/** Per step, its relative frequency, the arbitraries of its parameters and `run(context, parameters)`. */
export const USER_STEPS = {
  fillForm: {
    weight: 10,
    parameters: {
      index,
      isNew: fc.constantFrom(false, false, true),
      isSubmitted: fc.constantFrom(true, true, false),
      mediaKinds: fc.array(
        fc.constantFrom('photo', 'photo', 'photo', 'photo', 'video'),
        { maxLength: 2 },
      ),
    },
    run: fillForm,
  },
  changeSyncedSubmission: {
    weight: 6,
    parameters: { index, type: fc.constantFrom('draft', 'draft', 'deletion') },
    run: changeSyncedSubmission,
  },
  reopenWrite: { weight: 2, parameters: { index }, run: reopenWrite },
  discardChange: { weight: 2, parameters: { index }, run: discardChange },
  advanceTask: { weight: 3, parameters: { index }, run: advanceTask },
};
