import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildField } from '../../../dev/testing/builders';
import { getDraftValues, openForm } from '../../../dev/testing/openForm';
import {
  enterText,
  pressElement,
  settleApp,
} from '../../../dev/testing/renderApp';
import { selectQueuedRecords } from '../../store/queueSlice';

const FIELDS = [
  buildField('store', 'text'),
  buildField('share', 'number'),
  buildField('shelf', 'photo'),
];

const PENDING_PROMISE = new Promise(() => {});

/** Does not advance the clock, so no autosave can run. */
const pressWithoutDelay = async name => {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await settleApp(0);
};

const addPhoto = async () => {
  await pressElement('Take photo');
  await pressWithoutDelay('Use photo');
};

const pickPhotos = async ({ device }, count) => {
  device.gallery.pickPhotos.mockResolvedValueOnce(
    Array.from({ length: count }, () => ({
      uri: device.files.createTemporaryFile(),
    })),
  );
  await pressWithoutDelay('Gallery');
};

const startSlowImport = async ({ device: { gallery, files } }) => {
  const photos = [{ uri: files.createTemporaryFile() }];
  gallery.pickPhotos.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, 500, photos)),
  );
  await pressWithoutDelay('Gallery');
};

test('keeps both answers when the process is killed as the camera opens', async () => {
  const phone = await openForm(FIELDS);
  await enterText('store', 'Mill Lane');
  await enterText('share', '42');
  await pressWithoutDelay('Camera');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();

  await phone.restartApp();

  expect(getDraftValues(phone)).toMatchObject({
    store: 'Mill Lane',
    share: '42',
  });
});

test('keeps an accepted photo when the process is killed with the camera open', async () => {
  const phone = await openForm(FIELDS);
  await pressElement('Camera');
  await addPhoto();

  await phone.restartApp();

  expect(getDraftValues(phone).shelf).toMatchObject([
    { captureSource: 'camera' },
  ]);
});

test('keeps nothing of a photo that is retaken', async () => {
  const phone = await openForm(FIELDS);
  await pressElement('Camera');
  await pressElement('Take photo');

  await pressElement('Retake');

  expect(getDraftValues(phone)).toBeUndefined();
  expect(phone.device.camera.removeCapture).toHaveBeenCalledTimes(1);
});

test('stores the position with a photo when location is permitted', async () => {
  const phone = await openForm(FIELDS);
  await pressElement('Camera');
  act(() => phone.device.geolocation.emitFix({ lat: 51.5, lng: -2.5 }));

  await addPhoto();

  expect(getDraftValues(phone).shelf).toMatchObject([{ lat: 51.5, lng: -2.5 }]);
});

test('leaves the GPS off when location has not been permitted', async () => {
  const phone = await openForm(FIELDS);
  phone.device.permissions.statuses.location = 'undetermined';

  await pressElement('Camera');

  expect(phone.device.geolocation.countWatchers()).toBe(0);
});

test('closes the camera at the limit of the field', async () => {
  await openForm([buildField('shelf', 'photo', { maxCount: 2 })]);
  await pressElement('Camera');

  await addPhoto();
  await addPhoto();

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Take photo|Camera/ }),
  ).toBeNull();
});

test('counts photos over the whole submission', async () => {
  const phone = await openForm([
    buildField('before', 'photo'),
    buildField('after', 'photo'),
  ]);

  await pickPhotos(phone, 10);

  expect(screen.getByText('10 of 10 in total')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
});

test('offers no gallery for a camera-only field', async () => {
  await openForm([buildField('shelf', 'photo', { isCameraOnly: true })]);

  expect(screen.queryByRole('button', { name: 'Gallery' })).toBeNull();
});

test('reports low storage instead of opening the camera', async () => {
  const phone = await openForm(FIELDS);
  phone.device.files.capacityBytes = 1000;

  await pressElement('Camera');

  expect(screen.getByText(/This phone is nearly full/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('keeps the photo in review when it cannot be stored', async () => {
  const phone = await openForm(FIELDS);
  await pressElement('Camera');
  phone.device.images.resizeImage.mockRejectedValueOnce(new Error('ENOSPC'));
  await addPhoto();
  expect(screen.getByText(/We couldn’t add that photo/)).toBeOnTheScreen();

  await pressElement('Use photo');

  expect(getDraftValues(phone).shelf).toHaveLength(1);
});

test('adds the other picked photos when one cannot be decoded', async () => {
  const phone = await openForm(FIELDS);
  phone.device.images.resizeImage.mockRejectedValueOnce(new Error('corrupt'));

  await pickPhotos(phone, 3);

  expect(getDraftValues(phone).shelf).toHaveLength(2);
  expect(screen.getByText(/We couldn’t add that photo/)).toBeOnTheScreen();
});

test('submits a photo that was still being imported when Submit was pressed', async () => {
  const phone = await openForm(FIELDS);
  await act(() => phone.setOnline(false));
  await startSlowImport(phone);

  await pressElement('Submit');

  expect(phone.selectState(selectQueuedRecords)).toMatchObject([
    { values: { shelf: [{ captureSource: 'gallery' }] } },
  ]);
});

test('keeps a photo whose import ends after its section was left', async () => {
  const phone = await openForm([
    buildField('shelf', 'photo'),
    buildField('order', 'section'),
    buildField('cases', 'number'),
  ]);
  await startSlowImport(phone);

  await pressElement('Next');

  expect(screen.queryByRole('button', { name: 'Gallery' })).toBeNull();
  expect(getDraftValues(phone).shelf).toHaveLength(1);
});

test('switches the torch off when the camera is flipped', async () => {
  const phone = await openForm(FIELDS);
  await pressElement('Camera');
  await pressElement('Torch', 'switch');
  expect(phone.device.camera.viewProps.isTorchOn).toBe(true);

  await pressElement('Switch camera');

  expect(phone.device.camera.viewProps).toMatchObject({
    position: 'front',
    isTorchOn: false,
  });
});

test('asks before Done discards a photo that is still being taken', async () => {
  const phone = await openForm(FIELDS);
  await pressElement('Camera');
  await addPhoto();
  phone.device.camera.takePhoto.mockReturnValueOnce(PENDING_PROMISE);
  await pressElement('Take photo');

  await pressElement('Done');

  expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
});

test('does not offer to discard a photo that is being stored', async () => {
  const phone = await openForm(FIELDS);
  await pressElement('Camera');
  phone.device.images.resizeImage.mockReturnValueOnce(PENDING_PROMISE);
  await addPhoto();

  await pressElement('Close');

  expect(screen.queryByText('Discard this photo?')).toBeNull();
  expect(screen.getByRole('button', { name: 'Use photo' })).toBeBusy();
});

test('saves a caption while its sheet is still open', async () => {
  const phone = await openForm(FIELDS);
  await pickPhotos(phone, 1);
  await pressElement('Open photo 1');
  await pressElement('Caption');

  fireEvent.changeText(screen.getByPlaceholderText(/^What does/), 'Aisle 4');
  await settleApp();

  expect(getDraftValues(phone).shelf).toMatchObject([{ caption: 'Aisle 4' }]);
});
