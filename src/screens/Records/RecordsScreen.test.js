import { act, screen, fireEvent } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';
import { throwNetworkError } from '../../../dev/fakeApi';
import { buildField } from '../../../dev/testing/builders';
import {
  pressElement,
  renderApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';

const pressDrawerItem = async () => {
  fireEvent.press(screen.getByText('Records', { includeHiddenElements: true }));
  await settleApp();
  await settleApp();
};

const openRecords = async phone => {
  await renderApp(phone);
  await pressDrawerItem();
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

test('lists the records of one day under one heading', async () => {
  const phone = await TestPhone.createSignedIn();
  await phone.submitDraft();
  await phone.submitDraft({ values: { store: 'Hilltop' } });

  await openRecords(phone);

  expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
});

test('a report requested from the records leads to its job', async () => {
  const phone = await TestPhone.createSignedIn({
    user: { rights: ['viewAll', 'runReports'] },
  });
  await openRecords(phone);
  await pressElement('New report');

  await pressElement('Create report');

  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

test('says that the author filter does not apply to a report', async () => {
  const phone = await TestPhone.createSignedIn({
    user: { rights: ['viewAll', 'runReports'] },
  });
  await openRecords(phone);
  await pressElement('Filled in by, Anyone');
  await pressElement(phone.user.displayName, 'radio');

  await pressElement('New report');

  expect(screen.getByText(/other filters don’t apply/)).toBeOnTheScreen();
});

test('reopens on the form that was chosen last', async () => {
  const phone = await TestPhone.create();
  phone.publishVersion({ templateId: generateUuid(), name: 'Van check' });
  await phone.signIn(phone.user);
  await openRecords(phone);
  await pressElement('Form, Store visit');
  await pressElement('Van check', 'radio');
  await pressElement('Back');

  await pressDrawerItem();

  expect(
    screen.getByRole('button', { name: 'Form, Van check' }),
  ).toBeOnTheScreen();
});
