import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressElement,
  renderApp,
} from '../../../../dev/testing/renderApp';
import TestPhone from '../../../../dev/testing/TestPhone';

const openCodeStep = async phone => {
  await renderApp(phone);
  await enterText('Work e-mail', phone.user.email);
  await pressElement('Send code');
};

test('explains that the device has no passkey', async () => {
  await openCodeStep(await TestPhone.create());

  await pressElement('Use a passkey');

  expect(screen.getByText(/^This phone has no passkey yet/)).toBeOnTheScreen();
});

test('shows no error when the system dialog is dismissed', async () => {
  const phone = await TestPhone.create();
  phone.device.passkeys.getCredential.mockResolvedValue(null);
  await openCodeStep(phone);

  await pressElement('Use a passkey');

  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('is hidden on a device without passkey support', async () => {
  const phone = await TestPhone.create();
  phone.device.passkeys.isSupported.mockReturnValue(false);

  await openCodeStep(phone);

  expect(screen.queryByText('Use a passkey')).toBeNull();
});
