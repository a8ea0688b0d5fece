import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../dev/fakeApi/responses';
import {
  captureMedia,
  createMediaPhone,
} from '../../../dev/testing/mediaRecords';
import {
  enterText,
  pressElement,
  renderApp,
} from '../../../dev/testing/renderApp';
import { addTask } from '../../../dev/testing/taskBuilders';
import TestPhone from '../../../dev/testing/TestPhone';
import { MEBIBYTE } from '../../domain/media';
import { savePreferences } from '../../store/preferencesSlice';
import { selectQueuedRecords } from '../../store/queueSlice';

const openQueuedTab = async phone => {
  await renderApp(phone);
  await pressElement(/waiting to sync/);
};

const openFailedTab = async rejection => {
  const phone = await TestPhone.createSignedIn();
  const id = await phone.saveDraft();
  phone.api.data.rejectionsById.set(id, rejection);
  await phone.submitDraft({ id });
  phone.api.data.rejectionsById.clear();
  await renderApp(phone);
  await pressElement(/^1 item wasn’t sent/);
};

const renderOfflineWithTwoTasks = async () => {
  const phone = await TestPhone.create();
  const { templateId } = phone.version;
  addTask(phone, { templateId });
  addTask(phone, { templateId });
  await phone.signIn(phone.user);
  await phone.setOnline(false);
  await renderApp(phone);
  return phone;
};

const submitNextTask = async store => {
  await pressElement('Start');
  await enterText('Store', store);
  await pressElement('Submit');
};

test('shows the thumbnails and the size of a waiting record', async () => {
  const phone = await createMediaPhone();
  await phone.setOnline(false);
  await phone.submitDraft(
    await captureMedia(phone, { sizes: [MEBIBYTE, MEBIBYTE / 2] }),
  );

  await openQueuedTab(phone);

  expect(screen.getByText('1 waiting, 1.5 MB to send')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Photo')).toHaveLength(2);
});

test('shows which photo is uploading and how much has been sent', async () => {
  const phone = await createMediaPhone();
  const input = await captureMedia(phone, { sizes: [MEBIBYTE / 2, MEBIBYTE] });
  phone.api.interceptRequests(
    `PUT /media/${input.values.photo[1].mediaId}`,
    () => new Promise(() => {}),
  );
  await phone.submitDraft(input);

  await openQueuedTab(phone);

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('0.5 of 1.5 MB')).toBeOnTheScreen();
});

test('says that a video is waiting for Wi-Fi', async () => {
  const phone = await createMediaPhone();
  await phone.dispatch(savePreferences({ requiresWifiForVideos: true }));
  await phone.setConnectivity({ isWifi: false });
  await phone.submitDraft(await captureMedia(phone, { kind: 'video' }));

  await openQueuedTab(phone);

  expect(screen.getByText(/^Waiting for Wi-Fi/)).toBeOnTheScreen();
});

test('starts the next task of the day directly after a submission', async () => {
  const phone = await renderOfflineWithTwoTasks();
  const secondTask = phone.api.data.tasks[1];
  await submitNextTask('Quayside Market');

  await submitNextTask('Station Road');

  expect(phone.selectState(selectQueuedRecords)).toContainEqual(
    expect.objectContaining({ title: 'Station Road', taskId: secondTask.id }),
  );
});

test('counts the start of a task and its submission as one item', async () => {
  await renderOfflineWithTwoTasks();

  await submitNextTask('Quayside Market');

  expect(screen.getByRole('tab', { name: 'Queued 1' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Task started/)).toBeNull();
});

test('opens the form to correct an answer that the server refused', async () => {
  await openFailedTab(
    buildErrorResponse(422, 'invalid_answers', { store: 'too_long' }),
  );

  await pressElement('Correct');

  expect(screen.getByDisplayValue('Quayside Market')).toBeOnTheScreen();
});

test('retries a record that was refused for no particular answer', async () => {
  await openFailedTab(buildErrorResponse(422, 'invalid_request'));

  await pressElement('Retry');

  expect(screen.getByText('Nothing has failed')).toBeOnTheScreen();
});
