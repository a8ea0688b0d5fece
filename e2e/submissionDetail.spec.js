import FormFillPage from './pages/FormFillPage';
import { STORE_VISIT_FIELDS } from './support/api';
import { expect, test } from './support/fixtures';

const createRecord = async tenant => {
  const template = await tenant.publishTemplate();
  await tenant.createSubmission(tenant.manager, template, {
    store: 'Mill Lane',
    share: 42,
  });
  return template;
};

const openRecord = async ({ phone, tenant }) => {
  const home = await phone.signIn(tenant.manager);
  return (await home.openMySubmissions('Synced')).openSubmission('Mill Lane');
};

test('acceptance 12: a record keeps the fields of its own version', async ({
  phone,
  tenant,
}) => {
  const extraField = { id: 'notes', type: 'text', label: 'Notes' };
  await tenant.publishNextVersion(await createRecord(tenant), {
    fields: [...STORE_VISIT_FIELDS, extraField],
  });

  const detail = await openRecord({ phone, tenant });

  await expect(detail.getText('Store visit, version 1')).toBeVisible();
  await expect(detail.getAnswer('share')).toContainText('42');
  await expect(detail.getAnswer('notes')).toHaveCount(0);
});

test('an edit appears in the history', async ({ phone, tenant }) => {
  await createRecord(tenant);
  const detail = await openRecord({ phone, tenant });
  const form = new FormFillPage(phone.page);

  await detail.getButton('Edit').click();
  await form.fillAnswers({ 'Share of shelf': '55' });
  const submissions = await form.submitForm();
  await submissions.getSyncedRow('Mill Lane').click();
  await detail.chooseAction('History');

  await expect(detail.getText('42 → 55')).toBeVisible();
});

test('deleting a record flags it on the server', async ({ phone, tenant }) => {
  await createRecord(tenant);
  const detail = await openRecord({ phone, tenant });

  await detail.deleteSubmission();

  await expect
    .poll(tenant.listSubmissions)
    .toMatchObject([{ deletedAt: expect.any(String) }]);
});
