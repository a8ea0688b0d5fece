import { expect, test } from './support/fixtures';

const submitOffline = async ({ phone, tenant }) => {
  await tenant.publishTemplate();
  const home = await phone.signIn(tenant.fieldUser);
  await home.waitUntilSynced();
  await phone.goOffline();

  const form = await home.startForm('Store visit');
  await form.fillAnswers({ Store: 'Quayside Market', 'Share of shelf': '42' });
  const submissions = await form.submitForm();
  await expect(submissions.getTab('Queued 1')).toBeVisible();
  return phone.restartApp();
};

test('acceptance 3: an offline submission survives a restart and syncs on reconnect', async ({
  phone,
  tenant,
}) => {
  const home = await submitOffline({ phone, tenant });
  await expect(home.getText('1 item waiting to sync')).toBeVisible();
  const submissions = await home.openMySubmissions('Synced');

  await phone.goOnline();

  await expect(submissions.getSyncedRow('Quayside Market')).toBeVisible();
  expect(await tenant.listSubmissions()).toMatchObject([
    { values: { store: 'Quayside Market', share: 42 } },
  ]);
});

test('a queued submission waits behind the licence screen until renewal', async ({
  phone,
  tenant,
}) => {
  const home = await submitOffline({ phone, tenant });
  await tenant.setLicence('expired');
  await phone.goOnline();
  await expect(
    home.getText('Your organisation has no active licence'),
  ).toBeVisible();

  await tenant.setLicence('active');
  await phone.restartApp();

  await home.waitUntilSynced();
  expect(await tenant.listSubmissions()).toHaveLength(1);
});

test('a queued submission is sent by its author, not by the next user of the phone', async ({
  phone,
  tenant,
}) => {
  const home = await submitOffline({ phone, tenant });
  await home.signOut();
  await phone.goOnline();
  await phone.signIn(tenant.manager);
  await home.waitUntilSynced();
  await home.signOut();

  await phone.signIn(tenant.fieldUser);

  await expect
    .poll(tenant.listSubmissions)
    .toMatchObject([{ authorId: tenant.fieldUser.id }]);
});
