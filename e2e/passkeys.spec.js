import PasskeysPage from './pages/PasskeysPage';
import SignInPage from './pages/SignInPage';
import { expect, test } from './support/fixtures';

const registerPasskey = async (phone, user) => {
  const passkeys = await PasskeysPage.open(await phone.signIn(user));
  await passkeys.attachAuthenticator();
  await passkeys.addPasskey();
  return passkeys;
};

const signInWithPasskey = async (phone, user) => {
  const signIn = new SignInPage(phone.page);
  await signIn.submitEmail(user.email);
  await signIn.getButton('Use a passkey').click();
  return signIn;
};

test('a registered passkey signs in without a code', async ({
  phone,
  tenant,
}) => {
  const passkeys = await registerPasskey(phone, tenant.fieldUser);
  await passkeys.signOut();

  await signInWithPasskey(phone, tenant.fieldUser);

  const home = await phone.waitForHome();
  await expect(home.getText(/^Good \w+, Ana$/)).toBeVisible();
});

test('a removed passkey is refused', async ({ phone, tenant }) => {
  const passkeys = await registerPasskey(phone, tenant.fieldUser);
  await passkeys.removePasskey();
  await passkeys.signOut();

  const signIn = await signInWithPasskey(phone, tenant.fieldUser);

  await expect(signIn.getText(/^That passkey doesn’t work/)).toBeVisible();
});

test('a device does not register a second passkey', async ({
  phone,
  tenant,
}) => {
  const passkeys = await registerPasskey(phone, tenant.fieldUser);

  await passkeys.getButton('Add a passkey').click();

  await expect(
    passkeys.getText(/^This phone already has a passkey/),
  ).toBeVisible();
});
