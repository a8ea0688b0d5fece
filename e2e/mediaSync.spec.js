import { expect, test } from './support/fixtures';
import { downloadMedia, inspectImage } from './support/media';
import { PHOTO_FORM_FIELDS, submitPhotoRecord } from './support/photoRecords';

const STORE = 'Quayside Market';

const queuePhotoRecord = async ({ phone, tenant }) => {
  await tenant.publishTemplate({ fields: PHOTO_FORM_FIELDS });
  const home = await phone.signIn(tenant.fieldUser);
  await home.waitUntilSynced();
  await phone.goOffline();

  const image = await phone.page.screenshot({ type: 'jpeg' });
  return submitPhotoRecord(home, { store: STORE, images: [image] });
};

test('a queued photo survives a restart and uploads on reconnect', async ({
  phone,
  tenant,
}) => {
  await queuePhotoRecord({ phone, tenant });
  const home = await phone.restartApp();
  const submissions = await home.openMySubmissions('Queued');
  await expect(
    submissions.getText(/^1 waiting, \d+\sKB to send$/),
  ).toBeVisible();

  await phone.goOnline();

  await expect(submissions.getText('Nothing is waiting')).toBeVisible();
  const [{ values }] = await tenant.listSubmissions();
  const content = await downloadMedia(tenant.manager, values.photos[0]);
  expect(content.length).toBe(values.photos[0].bytes);
});

test('a second phone downloads the thumbnail of a synced photo', async ({
  phone,
  openPhone,
  tenant,
}) => {
  const submissions = await queuePhotoRecord({ phone, tenant });
  await phone.goOnline();
  await expect(submissions.getSyncedRow(STORE)).toBeVisible();

  const secondPhone = await openPhone();
  const home = await secondPhone.signIn(tenant.fieldUser);
  await (await home.openMySubmissions('Synced')).openSubmission(STORE);

  const thumbnail = secondPhone.page.locator('img[src^="blob:"]');
  const { width, height } = await inspectImage(thumbnail);
  expect(Math.max(width, height)).toBe(480);
});

const WRONG_DECLARATIONS = {
  checksum: [{ sha256: '0'.repeat(64) }, 'is damaged'],
  size: [{ bytes: 11 * 1024 * 1024 }, 'is too large'],
  type: [{ contentType: 'text/html' }, 'isn’t the right kind of file'],
};

for (const [name, [changes, reason]] of Object.entries(WRONG_DECLARATIONS)) {
  test(`a wrong ${name} names the field and keeps the record on the phone`, async ({
    phone,
    tenant,
  }) => {
    const submissions = await queuePhotoRecord({ phone, tenant });
    await phone.page.route('**/media', route => {
      const [item] = route.request().postDataJSON().items;
      return route.continue({ postData: { items: [{ ...item, ...changes }] } });
    });

    await phone.goOnline();

    await expect(
      submissions.getText(new RegExp(`^Shelf photos: An attachment ${reason}`)),
    ).toBeVisible();
    await expect(submissions.getTab('Failed 1')).toBeVisible();
    expect(await tenant.listSubmissions()).toEqual([]);
  });
}
