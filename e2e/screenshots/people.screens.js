import ApiKeysPage from '../pages/ApiKeysPage';
import GroupsPage from '../pages/GroupsPage';
import PasskeysPage from '../pages/PasskeysPage';
import PeoplePage from '../pages/PeoplePage';
import ProfilePage from '../pages/ProfilePage';
import { test } from './fixtures';
import { captureSaveStates } from './requestStates';

const LONG_NAME =
  'Maria Alexandra Wolfeschlegelsteinhausen-Bergerdorff da Silva';
const LONG_KEY_LABEL =
  'Nightly export to the group finance and procurement platform';

test('people: users', async ({ phone, signInAs, captureScreen }) => {
  const people = await PeoplePage.open(await signInAs('Admins'));
  await people.getRow('Managers').waitFor();
  await captureScreen('people-list');

  await people.getRow('Managers').click();
  await captureScreen('people-editor');

  await people.getRow('Deactivate').scrollIntoViewIfNeeded();
  await captureScreen('people-editor-account');

  await people.goBack();
  await people.getButton('Invite').click();
  await people.getButton('Send invitation').click();
  await captureScreen('people-invitation-errors');

  await people.goBack();
  await people.searchUsers('Zed');
  await people.getText(/^Nothing matches/).waitFor();
  await captureScreen('people-no-matches');

  await people.searchUsers('');
  await phone.page.getByRole('tab', { name: 'Deactivated' }).click();
  await people.getText('Nobody is deactivated').waitFor();
  await captureScreen('people-empty');
});

test('people: invitation', async ({ phone, tenant, captureScreen }) => {
  const people = await PeoplePage.open(await phone.signIn(tenant.admin));
  await people.getButton('Invite').click();
  await people.getInput('Full name').fill(LONG_NAME);
  await people.getInput('Work e-mail').fill(`maria.${tenant.admin.email}`);
  await captureSaveStates({
    phone,
    captureScreen,
    name: 'people-invitation',
    url: '**/users',
    startSaving: () => people.getButton('Send invitation').click(),
    savedText: 'Invitation on its way',
  });

  await people.openUser(LONG_NAME);
  await captureScreen('people-long-name');

  await people.getRow('Deactivate').click();
  await captureScreen('people-deactivate');
});

test('people: import', async ({ phone, tenant, captureScreen }) => {
  const people = await PeoplePage.open(await phone.signIn(tenant.admin));
  await people.openImport();
  await captureScreen('people-import');

  await people.chooseCsv([
    'Name,E-mail,Groups',
    'Mei Chen,mei.example.com,Managers',
    'Sam Okafor,sam@example.com,Drivers',
  ]);
  await captureScreen('people-import-errors');

  await people.chooseCsv([
    'Name,E-mail,Groups',
    `Mei Chen,mei.${tenant.admin.email},Managers`,
    `Thomas Becker,${tenant.manager.email},`,
  ]);
  await captureScreen('people-import-preview');

  await captureSaveStates({
    phone,
    captureScreen,
    name: 'people-import',
    url: /\/users\/import(\?|$)/,
    startSaving: () => people.getButton('Import 2 rows').click(),
    savedText: 'Import finished',
  });
});

test('people: groups', async ({ signInAs, captureScreen }) => {
  const groups = await GroupsPage.open(await signInAs('Admins'));
  await captureScreen('groups-list');

  await groups.getRow('Field users').click();
  await captureScreen('groups-editor');

  await groups.getRow('2 members').click();
  await captureScreen('groups-members');

  await groups.closeSheet();
  await groups.getButton('Delete group').click();
  await captureScreen('groups-delete');
});

test('people: API keys', async ({ phone, tenant, captureScreen }) => {
  const apiKeys = await ApiKeysPage.open(await phone.signIn(tenant.admin));
  await captureScreen('api-keys-empty');

  await apiKeys.fillNewKey({
    label: 'Warehouse system',
    rightLabels: ['See everyone’s records', 'Plan tasks'],
  });
  await apiKeys.getInput('Key name').scrollIntoViewIfNeeded();
  await captureScreen('api-keys-editor');

  await apiKeys.createKey();
  await captureScreen('api-keys-created');

  await apiKeys.copyKey();
  await captureScreen('api-keys-list');

  await apiKeys.getRow('Warehouse system').click();
  await captureScreen('api-keys-details');
  await apiKeys.closeSheet();

  await apiKeys.fillNewKey({
    label: LONG_KEY_LABEL,
    rightLabels: ['Run reports'],
  });
  await apiKeys.createKey();
  await apiKeys.copyKey();
  await apiKeys.revokeKey('Warehouse system');
  await captureScreen('api-keys-revoked');
});

test('people: passkeys', async ({ phone, tenant, captureScreen }) => {
  const passkeys = await PasskeysPage.open(
    await phone.signIn(tenant.fieldUser),
  );
  await captureScreen('passkeys-empty');

  await passkeys.attachAuthenticator();
  await passkeys.addPasskey();
  await captureScreen('passkeys-list');
});

test('people: profile', async ({ phone, tenant, captureScreen }) => {
  const profile = await ProfilePage.open(await phone.signIn(tenant.fieldUser));
  await captureScreen('profile');

  await profile.addPhoto();
  await profile.saveDetails({ name: LONG_NAME, phoneNumber: 'none' });
  await captureScreen('profile-error');

  await profile.saveDetails({ name: LONG_NAME, phoneNumber: '07700 900123' });
  await captureScreen('profile-saved');

  await profile.getRow('What the app collects').click();
  await captureScreen('profile-data-collection');
});
