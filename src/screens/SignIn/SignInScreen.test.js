import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressElement,
  renderApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';

const requestCode = async typedEmail => {
  const phone = await TestPhone.create({ user: { email: 'ana@example.com' } });
  await renderApp(phone);
  await enterText('Work e-mail', typedEmail);
  await pressElement('Send code');
  return phone.api.data.codesByEmail.get('ana@example.com');
};

test('opens Home after a pasted code', async () => {
  const code = await requestCode(' Ana@Example.com ');

  await enterText('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await settleApp();

  expect(screen.getByText(/^Good \w+, Ana$/)).toBeOnTheScreen();
});

test('opens Home when the code is pasted after a wrong one', async () => {
  const code = await requestCode('ana@example.com');
  const wrongCode = code === '000000' ? '111111' : '000000';
  await enterText('6-digit code', wrongCode);
  await settleApp();

  await enterText('6-digit code', wrongCode + code);
  await settleApp();

  expect(screen.getByText(/^Good \w+, Ana$/)).toBeOnTheScreen();
});

test('explains an address without @', async () => {
  await requestCode('ana.example.com');

  expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
});
