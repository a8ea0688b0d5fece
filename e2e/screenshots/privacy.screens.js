import PrivacyPage from '../pages/PrivacyPage';
import { test } from './fixtures';

test('privacy', async ({ signInAs, captureScreen }) => {
  const privacy = await PrivacyPage.open(await signInAs('Admins'));
  await captureScreen('privacy');

  await privacy.findContact('nobody@example.com');
  await captureScreen('privacy-no-matches');

  await privacy.findContact('sam@example.com');
  await privacy.getButton('Export').click();
  await privacy.page.waitForEvent('download');
  await captureScreen('privacy-matches');

  await privacy.getButton('Erase').click();
  await captureScreen('privacy-erase');
  await privacy.closeSheet();

  await privacy.getButton('Privacy log').click();
  await captureScreen('privacy-log');
});
