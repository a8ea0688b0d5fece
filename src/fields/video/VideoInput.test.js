import { screen } from '@testing-library/react-native';
import { buildField } from '../../../dev/testing/builders';
import { getDraftValues, openForm } from '../../../dev/testing/openForm';
import { pressElement, settleApp } from '../../../dev/testing/renderApp';

const FIELDS = [buildField('tour', 'video')];

test('counts down while recording', async () => {
  await openForm(FIELDS);
  await pressElement('Record');
  await pressElement('Start recording');

  await settleApp(17000);

  expect(screen.getByText('0:42 left')).toBeOnTheScreen();
});

test('stops a recording at 60 s', async () => {
  const phone = await openForm(FIELDS);
  await pressElement('Record');
  await pressElement('Start recording');

  await settleApp(65000);
  await pressElement('Use video');

  expect(getDraftValues(phone).tour).toMatchObject([{ durationSeconds: 60 }]);
});

test('records without sound when the microphone is denied', async () => {
  const phone = await openForm(FIELDS);
  phone.device.permissions.statuses.microphone = 'denied';

  await pressElement('Record');

  expect(screen.getByText(/This video will have no sound/)).toBeOnTheScreen();
  expect(phone.device.camera.viewProps.hasAudio).toBe(false);
});

test('refuses a gallery video that is longer than 60 s', async () => {
  const phone = await openForm(FIELDS);
  phone.device.gallery.pickVideo.mockResolvedValueOnce({
    uri: phone.device.files.createTemporaryFile(),
    contentType: 'video/mp4',
    durationSeconds: 75,
  });

  await pressElement('Gallery');

  expect(screen.getByText(/longer than 60 seconds/)).toBeOnTheScreen();
  expect(getDraftValues(phone)).toBeUndefined();
});

test('keeps a video whose poster cannot be made', async () => {
  const phone = await openForm(FIELDS);
  phone.device.images.createVideoPoster.mockRejectedValueOnce(
    new Error('codec'),
  );

  await pressElement('Gallery');

  expect(getDraftValues(phone).tour).toHaveLength(1);
});

test('removes the file of a recording that is discarded before it ends', async () => {
  const phone = await openForm(FIELDS);
  await pressElement('Record');
  await pressElement('Start recording');

  await pressElement('Close');
  await pressElement('Discard');
  await settleApp(60000);

  expect(phone.device.camera.removeCapture).toHaveBeenCalledTimes(1);
});
