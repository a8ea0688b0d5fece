import { test } from './fixtures';

test('admin of a new organisation', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  const home = await phone.signIn(tenant.admin);
  await home.waitUntilSynced();
  await home.openMenuItem('Admin');
  await captureScreen('admin-setup');

  await phone.page.route('**/users?*', () => {});
  await home.getRow(/^People/).click();
  await captureScreen('people-skeleton');
  await home.goBack();

  await phone.page.route('**/branding-options', route => route.abort());
  await home.getRow('Branding and menus').click();
  await captureScreen('branding-error');
  await home.goBack();

  await phone.page.route('**/api-keys', route =>
    route.continue({
      headers: {
        ...route.request().headers(),
        authorization: `Bearer ${tenant.fieldUser.token}`,
      },
    }),
  );
  await home.getRow('API keys').click();
  await captureScreen('api-keys-no-permission');
  await home.goBack();

  await phone.goOffline();
  await home.getRow(/^Privacy/).click();
  await captureScreen('privacy-offline');
});
