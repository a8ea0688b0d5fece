import { act, screen, fireEvent } from '@testing-library/react-native';
import { throwNetworkError } from '../../../dev/fakeApi';
import { buildField } from '../../../dev/testing/builders';
import {
  pressElement,
  renderApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';

const openRecords = async phone => {
  await renderApp(phone);
  fireEvent.press(screen.getByText('Records', { includeHiddenElements: true }));
  await settleApp();
  await settleApp();
};

test('shows a record that syncs while the list is open', async () => {
  const phone = await TestPhone.createSignedIn();
  await openRecords(phone);

  await act(() => phone.submitDraft());
  await settleApp();

  expect(screen.getByText('Quayside Market')).toBeOnTheScreen();
  expect(screen.getByText('1 record')).toBeOnTheScreen();
});

test('lists queued records but no drafts for the queued status', async () => {
  const phone = await TestPhone.createSignedIn();
  await phone.submitDraft();
  phone.api.interceptRequests('POST /submissions', throwNetworkError);
  await phone.submitDraft({ values: { store: 'Hilltop' } });
  await phone.saveDraft({ values: { store: 'Abbey' } });
  await openRecords(phone);

  await pressElement('Status, Any status');
  await pressElement(/^Waiting/, 'radio');

  expect(screen.getByText('Hilltop')).toBeOnTheScreen();
  expect(screen.getByText('1 record')).toBeOnTheScreen();
});

test('disables sorting by a personal column without viewPersonalData', async () => {
  const phone = await TestPhone.createSignedIn({
    user: { rights: ['viewAll'] },
    template: {
      fields: [buildField('contact', 'email', { label: 'Contact' })],
    },
  });
  await openRecords(phone);

  await pressElement('Table', 'tab');

  expect(
    screen.getByRole('button', { name: /^Contact, personal details/ }),
  ).toBeDisabled();
});

test('loads the list and its count after a retry', async () => {
  const phone = await TestPhone.createSignedIn();
  await phone.submitDraft();
  const removeInterceptor = phone.api.interceptRequests(
    'POST /data-views',
    throwNetworkError,
  );
  await openRecords(phone);
  removeInterceptor();

  await pressElement('Try again');

  expect(screen.getByText('Quayside Market')).toBeOnTheScreen();
  expect(screen.getByText('1 record')).toBeOnTheScreen();
});
