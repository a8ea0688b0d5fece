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

test('sign-in while the code is requested', async ({
  phone,
  captureScreen,
}) => {
  await phone.page.route('**/auth/start', () => {});

  await new SignInPage(phone.page).submitEmail('ana@example.com');
  await captureScreen('sign-in-sending');
});

test('licence expired after sign-in', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  await tenant.publishTemplate();
  const home = await phone.signIn(tenant.fieldUser);
  const form = await home.startForm('Store visit');
  await phone.goOffline();
  await form.fillAnswers({ Store: 'Quayside Market' });
  await form.submitForm();
  await form.getText(/^Submitted/).waitFor({ state: 'hidden' });

  await tenant.setLicence('expired');
  await phone.goOnline();
  await home.getText('Your organisation has no active licence').waitFor();
  await captureScreen('licence-expired');
});

test('start with unreadable storage', async ({ phone, captureScreen }) => {
  await phone.page.addInitScript(() => {
    window.indexedDB.open = () => {
      throw new Error('simulated I/O error');
    };
  });

  await phone.page.reload();
  await new SignInPage(phone.page).getButton('Try again').waitFor();
  await captureScreen('start-failed');
});
