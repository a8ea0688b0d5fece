import { buildField } from '../../dev/testing/builders';
import TestPhone from '../../dev/testing/TestPhone';
import { selectCachedSubmission } from '../store/selectors/submissions';
import { startSubmissionEdit } from './submissionChanges';
import { refreshNow } from './synchronize';

test('a refresh removes erased values from the cache and from a draft edit', async () => {
  const phone = await TestPhone.createSignedIn({
    template: { fields: [buildField('contact', 'email')] },
  });
  const id = await phone.submitDraft({
    values: { contact: 'sam@example.com' },
  });
  await phone.dispatch(
    startSubmissionEdit(phone.selectState(selectCachedSubmission, id)),
  );
  Object.assign(phone.api.data.submissionsById.get(id), {
    values: {},
    erasedAt: new Date().toISOString(),
  });

  await phone.dispatch(refreshNow());

  const storedTexts = phone.device.storage
    .getEntries(`waypost-user-${phone.user.id}`)
    .values();
  expect([...storedTexts].join()).not.toContain('sam@example.com');
});
