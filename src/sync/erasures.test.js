import { buildField } from '../../dev/testing/builders';
import TestPhone from '../../dev/testing/TestPhone';
import { selectCachedSubmission } from '../store/selectors/submissions';
import { startSubmissionEdit } from './submissionChanges';
import { refreshNow } from './synchronize';

const VALUES = { contact: 'sam@example.com' };

let phone;
let submission;

beforeEach(async () => {
  phone = await TestPhone.createSignedIn({
    template: { fields: [buildField('contact', 'email')] },
  });
  const id = await phone.submitDraft({ values: VALUES });
  submission = phone.selectState(selectCachedSubmission, id);
  Object.assign(phone.api.data.submissionsById.get(id), {
    values: {},
    erasedAt: new Date().toISOString(),
  });
});

const getStoredEntries = () =>
  phone.device.storage.getEntries(`waypost-user-${phone.user.id}`);

const getStoredText = () => [...getStoredEntries().values()].join();

test('a refresh removes erased values from the cache and from a draft edit', async () => {
  await phone.dispatch(startSubmissionEdit(submission));

  await phone.dispatch(refreshNow());

  expect(getStoredText()).not.toContain(VALUES.contact);
});

test('a refresh removes erased values that an open form saved again', async () => {
  await phone.dispatch(startSubmissionEdit(submission));
  await phone.dispatch(refreshNow());
  await phone.saveDraft({ id: submission.id, values: VALUES });

  await phone.dispatch(refreshNow());

  expect(getStoredText()).not.toContain(VALUES.contact);
});

test('a refresh removes erased values whose template version was not cached', async () => {
  await phone.dispatch(startSubmissionEdit(submission));
  getStoredEntries().delete(`templateVersion/${submission.templateId}/1`);
  phone.api.data.templates = [];
  await phone.restartApp();

  await phone.dispatch(refreshNow());

  expect(getStoredText()).not.toContain(VALUES.contact);
});
