import { throwNetworkError } from '../../dev/fakeApi';
import TestPhone, { advanceTime } from '../../dev/testing/TestPhone';
import { selectCachedSubmission } from '../store/selectors/submissions';
import {
  discardRecord,
  queueSubmissionDeletion,
  reopenRecord,
  startSubmissionEdit,
} from './submissionChanges';

let phone;

beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

test('keeps the previous draft when the disk is full', async () => {
  const id = await phone.saveDraft({ values: { store: 'Saved' } });
  phone.device.storage.isFull = true;

  await expect(
    phone.saveDraft({ id, values: { store: 'Unsaved' } }),
  ).rejects.toMatchObject({ code: 'storage_write_failed' });

  await phone.restartApp();
  expect(phone.getRecord(id).values).toEqual({ store: 'Saved' });
});

test('does not queue invalid answers', async () => {
  const submission = phone.submitDraft({
    values: { store: 'Mill Lane', share: '150' },
  });

  await expect(submission).rejects.toMatchObject({
    fieldErrors: { share: 'out_of_range' },
  });
});

test('does not turn a queued record back into a draft on a late autosave', async () => {
  await phone.setOnline(false);
  const id = await phone.submitDraft();

  await expect(phone.saveDraft({ id })).rejects.toMatchObject({
    code: 'already_submitted',
  });
});

test.each([
  ['reopened', reopenRecord],
  ['discarded', discardRecord],
])(
  'a record with an unknown outcome cannot be %s, even after a restart',
  async (_, changeRecord) => {
    phone.api.interceptRequests('POST /submissions', throwNetworkError);
    const id = await phone.submitDraft();

    await phone.restartApp();

    await expect(phone.dispatch(changeRecord(id))).rejects.toMatchObject({
      code: 'outcome_unknown',
    });
  },
);

test('gives a resubmitted record a new revision id', async () => {
  await phone.setOnline(false);
  const id = await phone.submitDraft();
  const { revisionId } = phone.getRecord(id);

  await phone.dispatch(reopenRecord(id));
  await phone.submitDraft({ id });

  expect(phone.getRecord(id).revisionId).not.toBe(revisionId);
});

test('bases an edit on the synced revision', async () => {
  const submission = phone.selectState(
    selectCachedSubmission,
    await phone.submitDraft(),
  );

  await phone.dispatch(startSubmissionEdit(submission));

  expect(phone.getRecord(submission.id)).toMatchObject({
    status: 'draft',
    baseRevisionId: submission.revisionId,
  });
});

test('removes a deleted submission from the cache', async () => {
  const id = await phone.submitDraft();

  await phone.dispatch(
    queueSubmissionDeletion(phone.selectState(selectCachedSubmission, id)),
  );
  await advanceTime();

  expect(phone.selectState(selectCachedSubmission, id)).toBeUndefined();
});
