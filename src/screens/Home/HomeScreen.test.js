import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../dev/fakeApi/responses';
import { pressElement, renderApp } from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';

const renderAfterFailedDownload = async () => {
  const phone = await TestPhone.create();
  const respond = jest.fn(() => buildErrorResponse(503, 'service_unavailable'));
  phone.api.interceptRequests('GET /templates', respond);
  await phone.signIn(phone.user);
  await renderApp(phone);
  return respond;
};

test('says that the forms are missing when the first download fails', async () => {
  await renderAfterFailedDownload();

  expect(screen.getByText('Not ready to work offline')).toBeOnTheScreen();
});

test('shows a skeleton while a failed download is retried', async () => {
  const respond = await renderAfterFailedDownload();
  await pressElement('Forms');
  respond.mockReturnValue(new Promise(() => {}));

  await pressElement('Try again');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('invites a user without records to fill in a form', async () => {
  await renderApp(await TestPhone.createSignedIn());

  expect(screen.getByText('Your work will show here')).toBeOnTheScreen();
});

test('withdraws that invitation once a draft exists', async () => {
  const phone = await TestPhone.createSignedIn();
  await phone.saveDraft();

  await renderApp(phone);

  expect(screen.queryByText('Your work will show here')).toBeNull();
});
