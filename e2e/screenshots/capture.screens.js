import { MEDIA_FIELDS, PDF_FILE } from '../support/media';
import { test } from './fixtures';

const openForm = async ({ phone, tenant }) => {
  await tenant.publishTemplate({ fields: MEDIA_FIELDS });
  const home = await phone.signIn(tenant.fieldUser);
  return home.startForm('Store visit');
};

test('capture: camera, viewer and annotation', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  test.slow();
  const form = await openForm({ phone, tenant });
  await captureScreen('capture-fields-empty');

  const camera = await form.openCapture('shelf', 'Camera');
  await camera.takePhoto();
  await captureScreen('capture-camera');

  await camera.getButton('Take photo').click();
  await captureScreen('capture-camera-review');
  await camera.chooseInSheet('Use photo');
  await camera.closeSheet();

  const viewer = await form.openCapture('shelf', 'Open photo 1');
  await viewer.setCaption('Price label missing on the second shelf');
  await viewer.getButton('Draw').click();
  await viewer.drawArrow();
  await captureScreen('capture-annotation');

  await viewer.chooseInSheet('Save drawing');
  await captureScreen('capture-viewer');

  await viewer.getButton('Caption').click();
  await captureScreen('capture-caption');
});

test('capture: video, scanner, file and signature', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  test.slow();
  const form = await openForm({ phone, tenant });
  await phone.updateSimulation({ isBarcodeUnreadable: true });
  await form.takePhotos('shelf', 2);

  const camera = await form.openCapture('tour', 'Record');
  await camera.getButton('Start recording').click();
  await captureScreen('capture-recording');
  await camera.getButton('Stop recording').click();
  await camera.getButton('Use video').waitFor();
  await captureScreen('capture-video-review');
  await camera.chooseInSheet('Use video');
  await captureScreen('capture-fields-1');

  const player = await form.openCapture('tour', 'Play video');
  await captureScreen('capture-playback');
  await player.closeSheet();

  const scanner = await form.openCapture('code', 'Scan');
  await captureScreen('capture-scanner');
  await scanner.chooseInSheet('Type the code');
  await form.fillAnswers({ 'Product code': '5012345678900' });
  await form.attachFile('papers', PDF_FILE);

  const pad = await form.openCapture('approval', 'Tap to sign');
  await pad.drawSignature();
  await pad.getButton('Save signature').click();
  await captureScreen('capture-signature-error');
  await pad.getInput('Name of the person signing').fill('Sam Doe');
  await captureScreen('capture-signature');
  await pad.chooseInSheet('Save signature');
  await form.getButton('Sign again').scrollIntoViewIfNeeded();
  await captureScreen('capture-fields-2');

  await phone.goOffline();
  await (await form.submitForm()).openSubmission('Store visit');
  await captureScreen('capture-submission-detail');
});

test('capture: refusals', async ({ phone, tenant, captureScreen }) => {
  const form = await openForm({ phone, tenant });
  await phone.updateSimulation({ cameraPermission: 'denied' });
  await form.getButton('Camera').click();
  await captureScreen('capture-camera-denied');

  await form.getButton('Open settings').click();
  await phone.updateSimulation({ microphonePermission: 'denied' });
  const camera = await form.openCapture('tour', 'Record');
  await camera.getButton('Switch camera').click();
  await captureScreen('capture-microphone-denied');

  await phone.updateSimulation({ isCameraBusy: true });
  await camera.getButton('Switch camera').click();
  await captureScreen('capture-camera-busy');
  await camera.closeSheet();

  await phone.updateSimulation({ isDiskFull: true });
  await form.getButton('Camera').click();
  await captureScreen('capture-storage-low');
});
