import PrivacyPage from './pages/PrivacyPage';
import { expect, test } from './support/fixtures';

const CONTACT = 'sam@example.com';
const FIELDS = [{ id: 'contact', type: 'email', label: 'E-mail' }];

const findContact = async ({ phone, tenant }) => {
  const template = await tenant.publishTemplate({ fields: FIELDS });
  await tenant.createSubmission(tenant.fieldUser, template, {
    contact: CONTACT,
  });
  const privacy = await PrivacyPage.open(await phone.signIn(tenant.admin));
  await privacy.findContact(CONTACT);
  return privacy;
};

test('personal answers are submitted only after consent', async ({
  phone,
  tenant,
}) => {
  await tenant.publishTemplate({
    fields: FIELDS,
    consentNotice: 'We keep this for a year.',
  });
  const form = await (
    await phone.signIn(tenant.fieldUser)
  ).startForm('Store visit');
  await form.fillAnswers({ 'E-mail': CONTACT });
  await form.pressSubmit();
  await expect(form.getText(/^Ask the contact to agree/)).toBeVisible();

  await phone.page
    .getByRole('checkbox', { name: 'The contact has agreed' })
    .click();
  await form.submitForm();

  await expect
    .poll(tenant.listSubmissions)
    .toMatchObject([{ consentedAt: expect.any(String) }]);
});

test('an erasure reaches the phone of the author', async ({
  phone,
  openPhone,
  tenant,
}) => {
  const privacy = await findContact({ phone, tenant });
  const authorHome = await (await openPhone()).signIn(tenant.fieldUser);
  const detail = await (
    await authorHome.openMySubmissions('Synced')
  ).openSubmission('Store visit');
  await expect(detail.getAnswer('contact')).toContainText(CONTACT);

  await privacy.eraseContact();

  await expect(detail.getAnswer('contact')).toContainText('Erased');
});

test('an export is handed to the share sheet', async ({ phone, tenant }) => {
  const privacy = await findContact({ phone, tenant });
  const download = phone.page.waitForEvent('download');

  await privacy.getButton('Export').click();

  expect((await download).suggestedFilename()).toMatch(/^Personal.data\.zip$/);
});
