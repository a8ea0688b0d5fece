import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildField,
  buildTemplateVersion,
} from '../../../dev/testing/builders';
import { getDraftValues, openForm } from '../../../dev/testing/openForm';
import {
  enterText,
  pressElement,
  settleApp,
} from '../../../dev/testing/renderApp';
import { waitForDelay } from '../../../dev/testing/TestPhone';
import { ROUTES } from '../../navigation/routes';
import { selectDrafts } from '../../store/queueSlice';
import FormFillScreen from './FormFillScreen';

const { fields } = buildTemplateVersion();

const delayWrites = (phone, delayMs) =>
  phone.api.interceptRequests('POST /submissions', respondNormally =>
    waitForDelay(delayMs).then(respondNormally),
  );

const querySelectedTab = name =>
  screen.queryByRole('tab', { name, selected: true });

test('keeps a photo that is still being imported when Back is pressed', async () => {
  const phone = await openForm([buildField('shelf', 'photo')]);
  const { files, images } = phone.device;
  images.resizeImage.mockImplementationOnce(() =>
    waitForDelay(5000).then(files.createTemporaryFile),
  );
  await pressElement('Gallery');

  await pressElement('Back');
  await settleApp(5000);

  expect(getDraftValues(phone).shelf).toHaveLength(1);
});

test('shows the answers that a second screen saved to the same draft', async () => {
  const phone = await openForm(fields);
  await enterText('Store', 'Mill Lane');
  await settleApp();
  // A notification opens its task above the form, and the task opens the draft again.
  const { navigation } = screen.UNSAFE_getByType(FormFillScreen).props;
  const draftId = phone.selectState(selectDrafts)[0].id;
  act(() => navigation.push(ROUTES.formFill, { draftId }));
  await settleApp();
  await enterText('Share of shelf', '42');

  await pressElement('Back');
  await enterText('Store', 'Mill Lane Express');
  await settleApp();

  expect(getDraftValues(phone)).toEqual({
    store: 'Mill Lane Express',
    share: '42',
  });
});

test('skips the Queued tab when the server answers quickly', async () => {
  const phone = await openForm(fields);
  await enterText('Store', 'Mill Lane');
  delayWrites(phone, 300);

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
  await settleApp(200);
  expect(querySelectedTab(/Queued/)).toBeNull();
  await settleApp();

  expect(querySelectedTab(/Synced/)).toBeOnTheScreen();
});

test('shows the Queued tab without waiting for a slow server', async () => {
  const phone = await openForm(fields);
  await enterText('Store', 'Mill Lane');
  delayWrites(phone, 20000);

  await pressElement('Submit');

  expect(querySelectedTab(/Queued/)).toBeOnTheScreen();
});

test('opens a draft on the last section that has an answer', async () => {
  await openForm([
    buildField('store', 'text', { label: 'Store' }),
    buildField('order', 'section', { label: 'Order' }),
    buildField('notes', 'text', { label: 'Notes' }),
  ]);
  await pressElement('Next');
  await enterText('Notes', 'Two cases');
  await pressElement('Save draft');

  await pressElement(/^Two cases/);

  expect(screen.getByText('Section 2 of 2')).toBeOnTheScreen();
});
