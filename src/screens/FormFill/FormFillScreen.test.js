import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildField } from '../../../dev/testing/builders';
import {
  enterText,
  pressElement,
  renderApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import { addTask } from '../../../dev/testing/taskBuilders';
import TestPhone from '../../../dev/testing/TestPhone';
import { selectDrafts } from '../../store/queueSlice';
import { refreshNow } from '../../sync/synchronize';

const RANGE_ERROR = 'Enter a number from 0 to 100';

const openForm = async template => {
  const phone = await TestPhone.createSignedIn({ template });
  await renderApp(phone);
  await pressElement('Forms');
  await pressElement(/^Store visit/);
  return phone;
};

test('shows no error while a field is being typed for the first time', async () => {
  await openForm();

  await enterText('Share of shelf', '150');

  expect(screen.queryByText(RANGE_ERROR)).toBeNull();
});

test('shows the error when the field loses focus', async () => {
  await openForm();
  await enterText('Share of shelf', '150');

  fireEvent(screen.getByLabelText('Share of shelf'), 'blur');

  expect(await screen.findByText(RANGE_ERROR)).toBeOnTheScreen();
});

test('creates no draft for a form that was only opened', async () => {
  const phone = await openForm();

  await pressElement('Back');

  expect(phone.selectState(selectDrafts)).toEqual([]);
});

test('autosaves within 500 ms', async () => {
  const phone = await openForm();

  await enterText('Store', 'Mill Lane');
  await settleApp(500);

  expect(phone.selectState(selectDrafts)).toMatchObject([
    { values: { store: 'Mill Lane' } },
  ]);
});

test('shows an error instead of "Saved" when the disk is full', async () => {
  const phone = await openForm();
  phone.device.storage.isFull = true;

  await enterText('Store', 'Mill Lane');
  await settleApp();

  expect(screen.getByText(/We couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.queryByText('Saved on this phone')).toBeNull();
});

test('asks before leaving with answers that cannot be saved', async () => {
  const phone = await openForm();
  phone.device.storage.isFull = true;
  await enterText('Store', 'Mill Lane');

  await pressElement('Back');

  expect(screen.getByText('Latest answers not saved')).toBeOnTheScreen();
});

test('keeps both answers when the token expires between them', async () => {
  const phone = await openForm();
  await enterText('Store', 'Mill Lane');
  await settleApp();
  phone.api.data.usersByToken.clear();
  await enterText('Share of shelf', '42');

  await act(() => phone.dispatch(refreshNow()));
  await act(() => phone.signIn(phone.user));

  expect(phone.selectState(selectDrafts)).toMatchObject([
    { values: { store: 'Mill Lane', share: '42' } },
  ]);
});

test('submits once on a double tap', async () => {
  const phone = await openForm();
  await enterText('Store', 'Mill Lane');

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
  await pressElement('Submit');

  expect(phone.api.data.revisions).toHaveLength(1);
});

test('names the site in the title of a form that a task started', async () => {
  const phone = await TestPhone.create();
  const { templateId } = phone.version;
  addTask(phone, { templateId, placeName: 'Quayside Market' });
  await phone.signIn(phone.user);
  await renderApp(phone);

  await pressElement(/^Start/);

  expect(
    screen.getByRole('heading', { name: 'Quayside Market, Store visit' }),
  ).toBeOnTheScreen();
});

test('shows 0.1 + 0.2 as 0.3', async () => {
  await openForm({
    fields: [
      buildField('first', 'decimal'),
      buildField('sum', 'calculated', { formula: '{first} + 0.2' }),
    ],
  });

  await enterText('first', '0,1');

  expect(screen.getByText('0.3')).toBeOnTheScreen();
});

test('shows a follow-up question when its condition is met', async () => {
  const visibilityCondition = {
    match: 'all',
    rules: [{ fieldId: 'isSafe', operator: 'equals', value: false }],
  };
  await openForm({
    fields: [
      buildField('isSafe', 'yesNo'),
      buildField('reason', 'text', { visibilityCondition }),
    ],
  });
  expect(screen.queryByLabelText('reason')).toBeNull();

  await pressElement('No', 'radio');

  expect(screen.getByLabelText('reason')).toBeOnTheScreen();
});
