import SignInPage from '../pages/SignInPage';
import { test } from './fixtures';

test('sign-in', async ({ phone, tenant, captureScreen }) => {
  const signIn = new SignInPage(phone.page);
  await captureScreen('sign-in-email');

  await phone.goOffline();
  await signIn.submitEmail('ana@example.com');
  await captureScreen('sign-in-unreachable');

  await phone.goOnline();
  await tenant.setLicence('expired');
  const code = await signIn.requestCode(tenant.fieldUser.email);
  await signIn.enterCode('4819');
  await captureScreen('sign-in-code');

  await signIn.enterCode('481900');
  await captureScreen('sign-in-wrong-code');

  await signIn.enterCode(code);
  await captureScreen('sign-in-licence');
});
