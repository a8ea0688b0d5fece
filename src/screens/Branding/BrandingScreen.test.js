import { screen } from '@testing-library/react-native';
import { throwNetworkError } from '../../../dev/fakeApi';
import { updateOrganisation } from '../../../dev/fakeApi/routes/organisation';
import {
  enterText,
  pressElement,
  renderApp,
} from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';

const PRIMARY_INPUT = 'Primary colour, hex code';
const SAVE_BUTTON = 'Save for everyone';

const openBranding = async (savedBrand = {}) => {
  const phone = await TestPhone.create({
    user: { rights: ['manageBranding'] },
  });
  updateOrganisation(phone.api.data, savedBrand);
  await phone.signIn(phone.user);
  await renderApp(phone);
  await pressElement('Admin');
  await pressElement(/Branding and menus/);
  return phone;
};

test('refuses to save an incomplete colour code', async () => {
  const phone = await openBranding();

  await enterText(PRIMARY_INPUT, '#12345');
  await pressElement(SAVE_BUTTON);

  expect(screen.getByText(/Enter a colour code/)).toBeOnTheScreen();
  expect(phone.api.countRequests('PATCH')).toBe(0);
});

test('keeps the changes when the save fails', async () => {
  const phone = await openBranding();
  phone.api.interceptRequests('PATCH', throwNetworkError);

  await enterText('Organisation name', 'Summit Lifts');
  await pressElement(SAVE_BUTTON);

  expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Summit Lifts')).toBeOnTheScreen();
});

test("keeps another admin's change to a different attribute", async () => {
  const phone = await openBranding();
  updateOrganisation(phone.api.data, { name: 'Summit Lifts' });

  await enterText(PRIMARY_INPUT, 'c00');
  await pressElement(SAVE_BUTTON);

  expect(phone.api.data.organisation).toMatchObject({
    name: 'Summit Lifts',
    primaryColor: '#CC0000',
  });
});

test('resets the logo and colours to the default', async () => {
  const phone = await openBranding({
    primaryColor: '#0F6B57',
    logoBase64: 'bG9nbw==',
  });

  await pressElement('Reset logo and colours');
  await pressElement(SAVE_BUTTON);

  expect(phone.api.data.organisation).toMatchObject({
    primaryColor: '#0B5CAD',
    logoUrl: null,
  });
});

test('undoes a reset', async () => {
  await openBranding({ primaryColor: '#0F6B57', logoBase64: 'bG9nbw==' });
  await pressElement('Reset logo and colours');

  await pressElement('Undo');

  expect(screen.getByLabelText(PRIMARY_INPUT)).toHaveDisplayValue('#0F6B57');
  expect(screen.getByRole('button', { name: SAVE_BUTTON })).toBeDisabled();
});
