import { screen } from '@testing-library/react-native';
import { pressElement, renderApp } from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';

test('opens Home when Check again finds the licence renewed', async () => {
  const phone = await TestPhone.createSignedIn();
  phone.api.data.organisation.licenceStatus = 'expired';
  await renderApp(phone);
  phone.api.data.organisation.licenceStatus = 'active';

  await pressElement('Check again');

  expect(screen.getByText(/^Good \w+, Ana$/)).toBeOnTheScreen();
});
