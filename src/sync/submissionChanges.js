import { v4 as generateUuid } from 'uuid';
import AppError from '../domain/AppError';
import { CONSENT_PATH } from '../domain/forms/consent';
import { transitionRecord } from '../domain/queue';
import { selectRecord } from '../store/queueSlice';
import { saveDraft } from './drafts';
import { processQueue } from './queueWorker';
import { removeRecords, storeRecords } from './records';
import { createUserThunk } from './userScope';

const requireKnownOutcome = record => {
  if (record?.isOutcomeUnknown) {
    throw new AppError(
      'outcome_unknown',
      `record id=${record.id} may have reached the server`,
    );
  }
};

/** A record that is gone was acknowledged after the user chose to change it. */
const getChangeableRecord = (scope, id) => {
  const record = selectRecord(scope.getState(), id);
  if (!record) {
    throw new AppError('already_synced', `no local record with id=${id}`);
  }
  requireKnownOutcome(record);
  return record;
};

/** A draft keeps its consent among its raw values. */
const restoreConsent = record => ({
  ...record,
  values: { ...record.values, [CONSENT_PATH]: record.consentedAt },
});

const copySubmission = submission => ({
  id: submission.id,
  baseRevisionId: submission.revisionId,
  templateId: submission.templateId,
  templateVersion: submission.templateVersion,
  templateName: submission.templateName,
  taskId: submission.taskId,
  title: submission.title,
  values: submission.values,
  consentedAt: submission.consentedAt,
  createdAt: submission.createdAt,
});

/** Removes a draft, or a write that the server has certainly not applied. */
export const discardRecord = createUserThunk((scope, id) =>
  scope.runExclusive(() =>
    removeRecords(scope, [getChangeableRecord(scope, id).id]),
  ),
);

/** Turns an unattempted or rejected write back into a draft. */
export const reopenRecord = createUserThunk((scope, id) =>
  scope.runExclusive(() =>
    storeRecords(scope, [
      transitionRecord(restoreConsent(getChangeableRecord(scope, id)), {
        type: 'reopened',
      }),
    ]),
  ),
);

/** Stores a draft copy of a synced submission. Resolves to false if the draft already existed. */
export const startSubmissionEdit = submission => async (dispatch, getState) => {
  if (selectRecord(getState(), submission.id)?.status === 'draft') {
    return false;
  }
  await dispatch(saveDraft(restoreConsent(copySubmission(submission))));
  return true;
};

export const queueSubmissionDeletion = createUserThunk(
  async (scope, submission) => {
    await scope.runExclusive(() => {
      requireKnownOutcome(selectRecord(scope.getState(), submission.id));

      const deletion = {
        ...copySubmission(submission),
        operation: 'deleteSubmission',
        updatedAt: new Date().toISOString(),
      };
      const event = { type: 'submitted', revisionId: generateUuid() };
      return storeRecords(scope, [transitionRecord(deletion, event)]);
    });
    processQueue(scope);
  },
);
