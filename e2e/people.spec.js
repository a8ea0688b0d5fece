import { randomUUID } from 'node:crypto';
import ApiKeysPage from './pages/ApiKeysPage';
import GroupsPage from './pages/GroupsPage';
import PeoplePage from './pages/PeoplePage';
import ProfilePage from './pages/ProfilePage';
import { listEmails, requestApi } from './support/api';
import { expect, test } from './support/fixtures';

const generateEmail = () => `${randomUUID()}@example.com`;

test('an invited user gets an e-mail and signs in', async ({
  phone,
  openPhone,
  tenant,
}) => {
  const email = generateEmail();
  const people = await PeoplePage.open(await phone.signIn(tenant.admin));

  await people.inviteUser({ name: 'Kofi Mensah', email });
  await expect.poll(() => listEmails(email)).toHaveLength(1);
  const home = await (await openPhone()).signIn({ email });

  await expect(home.getButton('Forms')).toBeVisible();
});

test('a deactivated user loses their session', async ({ phone, tenant }) => {
  const people = await PeoplePage.open(await phone.signIn(tenant.admin));
  await people.searchUsers('silva');
  await expect(people.getRow('Tom Becker')).toBeHidden();
  await people.openUser('Ana Silva');

  await people.confirmAccountAction('Deactivate');

  await expect(people.getRow('Reactivate')).toBeVisible();
  await expect(
    requestApi('GET', '/auth/session', tenant.fieldUser),
  ).rejects.toThrow('status=401');
});

test('a corrected spreadsheet adds its users to the list', async ({
  phone,
  tenant,
}) => {
  const people = await PeoplePage.open(await phone.signIn(tenant.admin));
  await people.openImport();
  await people.chooseCsv(['Name;E-mail;Group', 'Inês Duarte;ines;managers']);
  await expect(people.getText('“ines” isn’t an e-mail address.')).toBeVisible();

  await people.chooseCsv([
    'Name;E-mail;Group',
    `Inês Duarte;${generateEmail()};managers`,
  ]);
  await people.getButton('Import 1 row').click();
  await people.getButton('Done').click();

  await expect(people.getRow('Inês Duarte')).toContainText('Managers');
});

test('the menu follows a group that is created and deleted', async ({
  phone,
  openPhone,
  tenant,
}) => {
  const fieldPhone = await openPhone();
  const fieldHome = await fieldPhone.signIn(tenant.fieldUser);
  const groups = await GroupsPage.open(await phone.signIn(tenant.admin));

  await groups.createGroup({
    name: 'Analysts',
    memberName: 'Ana Silva',
    rightLabel: 'See dashboards',
  });
  await fieldPhone.restartApp();
  await expect(fieldHome.getButton('Dashboards')).toBeVisible();

  await groups.deleteGroup('Analysts');
  await fieldPhone.restartApp();
  await expect(fieldHome.getButton('Dashboards')).toBeHidden();
});

test('the last admin is told why they keep the right', async ({
  phone,
  tenant,
}) => {
  const groups = await GroupsPage.open(await phone.signIn(tenant.admin));
  await groups.getRow('Admins').click();

  await groups.toggleCheckbox('Manage people and groups');
  await groups.getButton('Save').click();

  await expect(groups.getText(/^Someone must be able to manage/)).toBeVisible();
});

test('a copied API key works until it is revoked', async ({
  phone,
  tenant,
}) => {
  await tenant.createSubmission(
    tenant.fieldUser,
    await tenant.publishTemplate(),
    { store: 'Quayside Market' },
  );
  const apiKeys = await ApiKeysPage.open(await phone.signIn(tenant.admin));

  await apiKeys.fillNewKey({
    label: 'Warehouse',
    rightLabels: ['See everyone’s records'],
  });
  await apiKeys.createKey();
  const token = await apiKeys.copyKey();
  expect(
    (await requestApi('GET', '/submissions', { token })).items,
  ).toHaveLength(1);

  await apiKeys.revokeKey('Warehouse');
  await expect(requestApi('GET', '/submissions', { token })).rejects.toThrow(
    'status=401',
  );
});

test('a changed profile is shown offline', async ({ phone, tenant }) => {
  const profile = await ProfilePage.open(await phone.signIn(tenant.fieldUser));
  const profileRow = profile.getRow('Edit profile');
  await profile.addPhoto();
  await profile.saveDetails({ name: 'Ana Sofia', phoneNumber: '07700 900123' });
  await expect(profileRow.getByTestId('avatar-photo')).toBeVisible();

  await phone.goOffline();
  await (await phone.restartApp()).openDrawerItem('Settings');

  await expect(profileRow).toContainText('Ana Sofia');
  await expect(profileRow.getByTestId('avatar-photo')).toBeVisible();
});
