import { expect, test } from './support/fixtures';
import { inspectImage, MEDIA_FIELDS } from './support/media';

const CAMERA_DENIED_MESSAGE = 'Allow camera in settings';
const STORE_FIELD = { id: 'store', type: 'text', label: 'Store' };

const openForm = async ({ phone, tenant }, type) => {
  await tenant.publishTemplate({
    fields: [STORE_FIELD, MEDIA_FIELDS.find(field => field.type === type)],
  });
  const home = await phone.signIn(tenant.fieldUser);
  return home.startForm('Store visit');
};

const getViewedPhoto = viewer =>
  viewer.sheet.getByRole('img', { name: 'Photo', exact: true });

test('acceptance 4: a denied camera shows the settings message and the draft still saves', async ({
  phone,
  tenant,
}) => {
  await phone.updateSimulation({ cameraPermission: 'denied' });
  const form = await openForm({ phone, tenant }, 'photo');
  await form.fillAnswers({ Store: 'Quayside Market' });

  await form.getButton('Camera').click();

  await expect(form.getText(CAMERA_DENIED_MESSAGE)).toBeVisible();
  const submissions = await form.saveDraft();
  await expect(submissions.getText('Quayside Market')).toBeVisible();
});

test('returning from settings with the camera allowed clears the message', async ({
  phone,
  tenant,
}) => {
  await phone.updateSimulation({ cameraPermission: 'denied' });
  const form = await openForm({ phone, tenant }, 'photo');
  await form.getButton('Camera').click();

  await form.getButton('Open settings').click();

  await expect(form.getText(CAMERA_DENIED_MESSAGE)).toBeHidden();
});

test('a busy camera starts after a retry', async ({ phone, tenant }) => {
  await phone.updateSimulation({ isCameraBusy: true });
  const form = await openForm({ phone, tenant }, 'photo');
  const camera = await form.openCapture('shelf', 'Camera');
  await expect(camera.getText('The camera isn’t available')).toBeVisible();
  await phone.updateSimulation({ isCameraBusy: false });

  await camera.getButton('Try again').click();

  await expect(camera.getButton('Take photo')).toBeEnabled();
});

test('the viewer deletes the photo that was swiped to', async ({
  phone,
  tenant,
}) => {
  const form = await openForm({ phone, tenant }, 'photo');
  await form.takePhotos('shelf', 2);
  const viewer = await form.openCapture('shelf', 'Open photo 1');
  await viewer.setCaption('End cap');
  await viewer.dragPointer('End cap', [
    [0.95, 0.2],
    [0.8, 0.2],
    [0.05, 0.2],
  ]);
  await expect(viewer.getText('Photo 2 of 2')).toBeVisible();

  await viewer.getButton('Delete photo').click();
  await viewer.chooseInSheet('Delete');

  await expect(viewer.getText('Photo 1 of 1')).toBeVisible();
  await expect(viewer.getText('End cap')).toBeVisible();
});

test('a double tap zooms the viewed photo', async ({ phone, tenant }) => {
  const form = await openForm({ phone, tenant }, 'photo');
  await form.takePhotos('shelf', 1);
  const photo = getViewedPhoto(await form.openCapture('shelf', 'Open photo 1'));
  const { x, y, width, height } = await photo.boundingBox();

  await phone.page.mouse.dblclick(x + width / 2, y + height / 2);

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(2 * width);
});

test('a photo from another phone loads in the viewer after reconnecting', async ({
  phone,
  openPhone,
  tenant,
}) => {
  const form = await openForm({ phone, tenant }, 'photo');
  await form.takePhotos('shelf', 1);
  await form.submitForm();
  await expect.poll(tenant.listSubmissions).toHaveLength(1);
  const otherPhone = await openPhone();
  const home = await otherPhone.signIn(tenant.fieldUser);
  const submissions = await home.openMySubmissions('Synced');
  const detail = await submissions.openSubmission('Store visit');
  await otherPhone.goOffline();
  await detail.getButton('Open photo 1').click();
  await expect(detail.sheet).toContainText('This needs a connection');

  await otherPhone.goOnline();

  expect((await inspectImage(getViewedPhoto(detail))).height).toBe(2048);
});

test('an arrow is stored in the photo at its full size of 2,048 px', async ({
  phone,
  tenant,
}) => {
  const form = await openForm({ phone, tenant }, 'photo');
  await form.takePhotos('shelf', 1);
  const viewer = await form.openCapture('shelf', 'Open photo 1');
  await viewer.getButton('Draw').click();

  await viewer.drawArrow();
  await viewer.getOption('Blue').click();
  await viewer.drawArrow();
  await viewer.getButton('Undo').click();
  await viewer.chooseInSheet('Save drawing');

  const { width, height, centreColor } = await inspectImage(
    getViewedPhoto(viewer),
  );
  const [red, , blue] = centreColor;
  expect({ width, height }).toEqual({ width: 1536, height: 2048 });
  expect(red).toBeGreaterThan(240);
  expect(blue).toBeLessThan(70);
});

test('a signature needs the name of its signer', async ({ phone, tenant }) => {
  const form = await openForm({ phone, tenant }, 'signature');
  const pad = await form.openCapture('approval', 'Tap to sign');
  await pad.drawSignature();

  await pad.getButton('Save signature').click();

  await expect(
    pad.getText('Enter the name of the person signing'),
  ).toBeVisible();
});

test('discarding a new signature keeps the previous one', async ({
  phone,
  tenant,
}) => {
  const form = await openForm({ phone, tenant }, 'signature');
  await form.addSignature('approval', 'Sam Doe');
  const pad = await form.openCapture('approval', 'Sign again');
  await pad.getInput('Name of the person signing').fill('Kim Lee');
  await pad.drawSignature();

  await pad.sheet.getByRole('button', { name: 'Close' }).click();
  await pad.chooseInSheet('Discard');

  await expect(pad.sheet).toBeHidden();
  await expect(form.getText('Signed by Sam Doe')).toBeVisible();
});

test('the scanner hands over to the keyboard for a code it cannot read', async ({
  phone,
  tenant,
}) => {
  await phone.updateSimulation({ isBarcodeUnreadable: true });
  const form = await openForm({ phone, tenant }, 'barcode');
  const scanner = await form.openCapture('code', 'Scan');

  await scanner.getButton('Type the code').click();

  await expect(form.getInput('Product code')).toBeFocused();
});
