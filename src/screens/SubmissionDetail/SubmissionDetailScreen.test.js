import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../dev/fakeApi/responses';
import {
  enterText,
  pressElement,
  renderApp,
} from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';
import { selectDrafts } from '../../store/queueSlice';

const openSyncedSubmission = async user => {
  const phone = await TestPhone.createSignedIn({ user });
  await phone.submitDraft();
  await renderApp(phone);
  await pressElement(/^Quayside Market/);
  return phone;
};

const openRejectedSubmission = async () => {
  const phone = await TestPhone.createSignedIn();
  const id = await phone.saveDraft();
  phone.api.data.rejectionsById.set(
    id,
    buildErrorResponse(422, 'invalid_answers', { store: 'too_long' }),
  );
  await phone.submitDraft({ id });
  phone.api.data.rejectionsById.clear();
  await renderApp(phone);
  await pressElement(/^1 item wasn’t sent/);
  await pressElement(/^Quayside Market/);
  return phone;
};

test('offers no Edit without editOwnSynced', async () => {
  await openSyncedSubmission({ rights: ['fillForms'] });

  expect(screen.getByText('Store visit, version 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('leaves no draft after an edit without changes', async () => {
  const phone = await openSyncedSubmission();

  await pressElement('Edit');
  await pressElement('Back');

  expect(phone.selectState(selectDrafts)).toEqual([]);
});

test('shows the reason of a rejection at its field', async () => {
  await openRejectedSubmission();

  expect(screen.getByTestId('answer-store')).toHaveTextContent(
    /Use at most 500 characters/,
  );
});

test('syncs a rejected submission after its correction', async () => {
  const phone = await openRejectedSubmission();

  await pressElement('Correct');
  await enterText('Store', 'Mill Lane');
  await pressElement('Submit');

  expect(phone.api.data.revisions).toMatchObject([
    { values: { store: 'Mill Lane' } },
  ]);
});

test('omits the form’s name from the subtitle when it is the title', async () => {
  const phone = await TestPhone.createSignedIn();
  await phone.submitDraft({ values: { store: 'Store visit' } });
  await renderApp(phone);

  await pressElement(/^Store visit/);

  expect(screen.getByText('Version 1')).toBeOnTheScreen();
});

test('moves Share PDF into the menu of a rejected submission', async () => {
  await openRejectedSubmission();
  const barButton = screen.queryByRole('button', { name: 'Share PDF' });

  await pressElement('More actions');

  expect(barButton).toBeNull();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
});
