import { requestApi } from '../support/api';
import { test } from './fixtures';

const LONG_USER_NAME =
  'Maximiliana-Alexandrina Featherstonehaugh de Oliveira Santos';
const LONG_ORGANISATION_NAME =
  'North West Regional Facilities and Lift Maintenance Services';
const LONG_SITE_NAME =
  'St Bartholomew and All Saints Community Hospital, North Wing';
const FORM_NAMES = [
  'Thorough examination of passenger lifts and goods-only lifts',
  'Delivery check',
  'Incident report',
  'Price check',
  'Promotion audit',
  'Site induction',
  'Stock count',
  'Vehicle check',
];
const LIST_URL_PATTERN =
  /\/(templates|submissions|notifications|passkeys)(\?|$)/;

const FIRST_LOAD_STATES = [
  { state: 'skeleton', homeText: 'Getting your forms…', handleRoute: () => {} },
  {
    state: 'error',
    homeText: 'Not ready to work offline',
    handleRoute: route => route.abort(),
  },
];

for (const { state, homeText, handleRoute } of FIRST_LOAD_STATES) {
  test(`first load: ${state}`, async ({ phone, tenant, captureScreen }) => {
    await phone.page.route(LIST_URL_PATTERN, handleRoute);
    const home = await phone.signIn(tenant.fieldUser);
    await home.getText(homeText).waitFor();
    await captureScreen(`home-${state}`);

    await home.openMenuItem('Forms');
    await captureScreen(`form-list-${state}`);
    await home.goBack();

    await home.getButton('Notifications').click();
    await captureScreen(`inbox-${state}`);
    await home.goBack();

    await home.openMySubmissions('Synced');
    await captureScreen(`my-submissions-${state}`);
    await home.goBack();

    await home.openDrawerItem('Settings');
    await home.getRow('Passkeys').click();
    await captureScreen(`passkeys-${state}`);
  });
}

test('long names', async ({ phone, tenant, captureScreen }) => {
  await Promise.all(FORM_NAMES.map(name => tenant.publishTemplate({ name })));
  await requestApi('PATCH', '/organisation', {
    token: tenant.admin.token,
    body: { name: LONG_ORGANISATION_NAME },
  });
  await requestApi('PATCH', '/profile', {
    token: tenant.fieldUser.token,
    body: { displayName: LONG_USER_NAME },
  });
  const home = await phone.signIn(tenant.fieldUser);
  const form = await home.startForm(FORM_NAMES[0]);
  await form.fillAnswers({ Store: LONG_SITE_NAME });
  await form.saveDraft();
  await captureScreen('my-submissions-long-names');

  await phone.goOffline();
  await home.getButton('Fill in a form').click();
  await captureScreen('form-list-offline');

  await home.getRow(/1 draft$/).click();
  await captureScreen('form-list-drafts');
  await home.closeSheet();

  await home.getInput('Search forms').fill('Fire');
  await captureScreen('form-list-no-matches');
  await home.goBack();
  await home.goBack();
  await captureScreen('home-long-names');

  await home.getButton('Open menu').click();
  await captureScreen('drawer-long-names');

  await home.getButton('Settings').click();
  await captureScreen('settings-offline');

  await home.getRow('Edit profile').click();
  await captureScreen('profile-offline');
});

test('user without rights', async ({ phone, tenant, captureScreen }) => {
  await requestApi('PATCH', `/users/${tenant.fieldUser.id}`, {
    token: tenant.admin.token,
    body: { groupIds: [] },
  });

  const home = await phone.signIn(tenant.fieldUser);
  await home.waitUntilSynced();
  await captureScreen('home-no-rights');
});
