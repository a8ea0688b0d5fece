import { fireEvent, screen } from '@testing-library/react-native';
import {
  captureMedia,
  createMediaPhone,
  listStoredPaths,
} from '../../../../dev/testing/mediaRecords';
import {
  pressElement,
  renderApp,
  settleApp,
} from '../../../../dev/testing/renderApp';
import { MEBIBYTE } from '../../../domain/media';
import { savePreferences } from '../../../store/preferencesSlice';

const openSettings = async phone => {
  await renderApp(phone);
  fireEvent.press(
    screen.getByText('Settings', { includeHiddenElements: true }),
  );
  await settleApp();
};

test('freeing up space removes synced media and keeps unsent media', async () => {
  const phone = await createMediaPhone();
  await phone.submitDraft(await captureMedia(phone, { sizes: [2 * MEBIBYTE] }));
  await phone.saveDraft(await captureMedia(phone, { sizes: [MEBIBYTE] }));
  await openSettings(phone);
  expect(screen.getByText('3 MB used')).toBeOnTheScreen();

  await pressElement('Free up space');
  await pressElement('Remove copies');

  expect(await screen.findByText('1 MB used')).toBeOnTheScreen();
  expect(listStoredPaths(phone, 'documents')).toHaveLength(1);
});

test('turning the Wi-Fi setting off sends a waiting video', async () => {
  const phone = await createMediaPhone();
  await phone.dispatch(savePreferences({ requiresWifiForVideos: true }));
  await phone.setConnectivity({ isWifi: false });
  const id = await phone.submitDraft(
    await captureMedia(phone, { kind: 'video' }),
  );
  await openSettings(phone);

  await pressElement(/^Send videos on Wi-Fi only/, 'switch');

  expect(phone.api.data.submissionsById.has(id)).toBe(true);
});
