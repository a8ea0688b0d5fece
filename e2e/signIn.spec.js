import SignInPage from './pages/SignInPage';
import { expect, test } from './support/fixtures';

test('acceptance 11: an expired licence blocks sign-in', async ({
  phone,
  tenant,
}) => {
  await tenant.setLicence('expired');
  const signIn = new SignInPage(phone.page);

  await signIn.signIn(tenant.fieldUser.email);

  await expect(
    signIn.getText('Your organisation has no active licence'),
  ).toBeVisible();
});

test('a wrong code shows an error', async ({ phone, tenant }) => {
  const signIn = new SignInPage(phone.page);
  const code = await signIn.requestCode(tenant.fieldUser.email);

  await signIn.enterCode(code === '000000' ? '111111' : '000000');

  await expect(signIn.getText(/That code isn’t right/)).toBeVisible();
});

test('an unreachable server can be retried', async ({ phone, tenant }) => {
  const signIn = new SignInPage(phone.page);
  await phone.goOffline();
  await signIn.submitEmail(tenant.fieldUser.email);
  await expect(signIn.getText("Can't reach the server")).toBeVisible();

  await phone.goOnline();
  await signIn.getButton('Try again').click();

  await expect(signIn.getText('Check your e-mail')).toBeVisible();
});
