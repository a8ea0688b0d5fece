import { screen } from '@testing-library/react-native';
import {
  captureMedia,
  createMediaPhone,
} from '../../../dev/testing/mediaRecords';
import { pressElement, renderApp } from '../../../dev/testing/renderApp';
import { MEBIBYTE } from '../../domain/media';
import { savePreferences } from '../../store/preferencesSlice';

const openQueuedTab = async phone => {
  await renderApp(phone);
  await pressElement(/waiting to sync/);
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
