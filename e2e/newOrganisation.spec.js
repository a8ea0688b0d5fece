import { randomUUID } from 'node:crypto';
import BrandingPage from './pages/BrandingPage';
import PeoplePage from './pages/PeoplePage';
import TemplateListPage from './pages/TemplateListPage';
import { listEmails } from './support/api';
import { expect, test } from './support/fixtures';
import { buildScoredAudit, submitScoredAudit } from './support/scoredAudit';

const setUpOrganisation = async (phone, { admin, invitedEmail }) => {
  const branding = await BrandingPage.open(await phone.signIn(admin));
  await branding.getColorInput('Primary colour').fill('0f6b57');
  await branding.saveChanges();

  const people = await PeoplePage.open(await phone.restartApp());
  await people.inviteUser({ name: 'Kofi Mensah', email: invitedEmail });
  await expect.poll(() => listEmails(invitedEmail)).toHaveLength(1);

  const templates = await TemplateListPage.open(await phone.restartApp());
  const editor = await templates.createForm('Fire audit');
  await buildScoredAudit(editor);
  await editor.publishVersion(1);
};

test('an invited user submits the first audit of an organisation that was set up in the app', async ({
  phone,
  openPhone,
  tenant,
}) => {
  test.slow();
  const email = `${randomUUID()}@example.com`;
  await setUpOrganisation(phone, { admin: tenant.admin, invitedEmail: email });
  const home = await (await openPhone()).signIn({ email });

  const submissions = await submitScoredAudit(
    await home.startForm('Fire audit'),
  );

  await expect(submissions.getButton('Fill in a form')).toHaveCSS(
    'background-color',
    'rgb(15, 107, 87)',
  );
  await expect
    .poll(tenant.listSubmissions)
    .toMatchObject([{ authorName: 'Kofi Mensah', score: 50 }]);
});
