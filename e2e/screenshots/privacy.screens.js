import PrivacyPage from '../pages/PrivacyPage';
import { test } from './fixtures';
import { captureLoadStates, captureSaveStates } from './requestStates';

const CONTACT_FIELDS = [
  { id: 'name', type: 'text', label: 'Name', isPersonal: true },
  { id: 'email', type: 'email', label: 'E-mail' },
];

// An export adds a log entry, so this test does not use the shared demo data.
test('privacy', async ({ phone, tenant, captureScreen }) => {
  const template = await tenant.publishTemplate({ fields: CONTACT_FIELDS });
  await tenant.createSubmission(tenant.fieldUser, template, {
    name: 'Sam Doe',
    email: 'sam@example.com',
  });
  const privacy = await PrivacyPage.open(await phone.signIn(tenant.admin));
  await captureScreen('privacy');

  await privacy.getButton('Privacy log').click();
  await captureScreen('privacy-log-empty');
  await privacy.goBack();

  await privacy.findContact('nobody@example.com');
  await captureScreen('privacy-no-matches');

  await privacy.findContact('sam@example.com');
  await privacy.getButton('Export').click();
  await privacy.page.waitForEvent('download');
  await captureScreen('privacy-matches');

  await privacy.getButton('Erase').click();
  await captureScreen('privacy-erase');
  await captureSaveStates({
    phone,
    captureScreen,
    name: 'privacy-erase',
    url: '**/privacy/erasures',
    startSaving: () => privacy.chooseInSheet('Erase for good'),
    savedText: 'Erased from 1 record',
  });

  await privacy.getButton('Privacy log').click();
  await captureScreen('privacy-log');
});

test('privacy without data', async ({ phone, signInAs, captureScreen }) => {
  const privacy = await PrivacyPage.open(await signInAs('Admins'));

  await captureLoadStates({
    phone,
    captureScreen,
    name: 'privacy',
    url: '**/privacy/search',
    openScreen: () => privacy.findContact('sam@example.com'),
  });
});
