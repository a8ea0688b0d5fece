import { act, screen } from '@testing-library/react-native';
import { throwNetworkError } from '../../../dev/fakeApi';
import {
  enterText,
  pressElement,
  renderApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';

const openSearch = async () => {
  const phone = await TestPhone.createSignedIn();
  await phone.submitDraft();
  await renderApp(phone);
  await pressElement('Search');
  return phone;
};

const enterQuery = async text => {
  await enterText('Search records', text);
  await settleApp();
  await settleApp();
};

test('sends one request for consecutive keystrokes', async () => {
  const phone = await openSearch();

  await enterText('Search records', 'q');
  await enterQuery('quay');

  expect(screen.getByTestId('search-match')).toHaveTextContent(
    'Quayside Market',
  );
  expect(phone.api.countRequests('GET /search')).toBe(1);
});

test('replaces the previous hits with an error when a search fails', async () => {
  const phone = await openSearch();
  await enterQuery('quay');
  phone.api.interceptRequests('GET /search', throwNetworkError);

  await enterQuery('hill');

  expect(screen.queryByTestId('search-match')).toBeNull();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('keeps the query while the connection is lost', async () => {
  const phone = await openSearch();
  await enterQuery('quay');

  await act(() => phone.setOnline(false));
  await act(() => phone.setOnline(true));
  await settleApp();

  expect(screen.getByDisplayValue('quay')).toBeOnTheScreen();
});
