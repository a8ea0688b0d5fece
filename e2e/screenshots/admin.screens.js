import { DEFAULT_BRAND } from '../../src/theme/tokens';
import BrandingPage from '../pages/BrandingPage';
import { requestApi } from '../support/api';
import { test } from './fixtures';
import { captureLoadStates, captureSaveStates } from './requestStates';

const LONG_NAME =
  'Northern Counties Construction and Civil Engineering Company';
const SHORTLY_BEFORE_LICENCE_END = '2098-12-20T09:00:00Z';

const ONLINE_SCREENS = [
  {
    name: 'branding',
    rowTitle: 'Branding and menus',
    url: '**/branding-options',
  },
  { name: 'groups', rowTitle: 'Groups and rights', url: '**/groups' },
  // After groups, because this screen also loads them into the cache.
  { name: 'people', rowTitle: /^People/, url: '**/users?*' },
  { name: 'api-keys', rowTitle: 'API keys', url: '**/api-keys' },
];

const patchAsAdmin = (tenant, path, body) =>
  requestApi('PATCH', path, { token: tenant.admin.token, body });

test('admin of a new organisation', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  await patchAsAdmin(tenant, '/organisation', {
    ...DEFAULT_BRAND,
    logoBase64: null,
  });
  for (const { id } of [tenant.manager, tenant.fieldUser]) {
    await patchAsAdmin(tenant, `/users/${id}`, { active: false });
  }
  const home = await phone.signIn(tenant.admin);
  await home.waitUntilSynced();
  await home.openMenuItem('Admin');
  await home.getText('0 of 3').waitFor();
  await captureScreen('admin-setup');

  await home.getRow('Add your logo and colours').click();
  const branding = new BrandingPage(phone.page);
  await branding.getRow(/^Logo/).waitFor();
  await captureScreen('branding-no-logo');

  await branding.selectOption('Primary colour', 'Purple');
  await captureSaveStates({
    phone,
    captureScreen,
    name: 'branding',
    url: '**/organisation',
    startSaving: () => branding.getButton('Save for everyone').click(),
    savedText: /^Saved\./,
  });
});

test('admin with a long name and an ending licence', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  await patchAsAdmin(tenant, '/organisation', { name: LONG_NAME });
  await phone.page.clock.setSystemTime(SHORTLY_BEFORE_LICENCE_END);
  await phone.page.reload();
  const home = await phone.signIn(tenant.admin);
  await home.waitUntilSynced();
  await home.openMenuItem('Admin');
  await captureScreen('admin-long-name');

  await home.getRow('Branding and menus').click();
  await home.getRow(/^Time zone/).scrollIntoViewIfNeeded();
  await captureScreen('branding-long-name');

  await home.goBack();
  await phone.goOffline();
  await captureScreen('admin-offline');
});

test('admin screens without data', async ({
  phone,
  signInAs,
  captureScreen,
}) => {
  test.slow();
  const home = await signInAs('Admins');
  await home.openMenuItem('Admin');

  for (const { name, rowTitle, url } of ONLINE_SCREENS) {
    const openScreen = () => home.getRow(rowTitle).click();
    await captureLoadStates({ phone, captureScreen, name, url, openScreen });
    await home.goBack();
  }
});
