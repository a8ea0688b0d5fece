import { requestApi } from '../support/api';
import { downloadMedia } from '../support/media';
import { PHOTO_FORM_FIELDS, submitPhotoRecord } from '../support/photoRecords';
import { createDemoSession } from './demoOrganisations';
import { test } from './fixtures';

const PHOTO_COUNTS = {
  'Station Road': 3,
  'Mill Lane Express': 2,
  'Quayside Market': 5,
};

const downloadDemoPhotos = async brand => {
  const session = await createDemoSession(brand, 'Admins');
  const { items } = await requestApi('GET', '/submissions', session);
  return Promise.all(
    items
      .flatMap(({ values }) => values.photos ?? [])
      .slice(0, 5)
      .map(item => downloadMedia(session, item)),
  );
};

/** The first record gets a wrong checksum, the second a dropped connection, and the third stalls. */
const injectUploadFaults = async page => {
  let mediaIds = null;
  await page.route('**/media', route => {
    const { items } = route.request().postDataJSON();
    if (!mediaIds) {
      mediaIds = items.map(({ id }) => id);
      items[0].sha256 = '0'.repeat(64);
    }
    return route.continue({ postData: { items } });
  });

  await page.route('**/media/*/content?*', async route => {
    const index = mediaIds.findIndex(id => route.request().url().includes(id));
    if (index === PHOTO_COUNTS['Station Road']) {
      await route.abort();
    } else if (index < mediaIds.length - 2) {
      await route.continue();
    }
  });
};

test('media in the queue and in storage', async ({
  brand,
  phone,
  tenant,
  captureScreen,
}) => {
  const photos = await downloadDemoPhotos(brand);
  await tenant.publishTemplate({ fields: PHOTO_FORM_FIELDS });
  const home = await phone.signIn(tenant.fieldUser);
  await home.waitUntilSynced();
  await submitPhotoRecord(home, { store: 'Temple Gate', images: photos });
  await home.goBack();
  await home.waitUntilSynced();

  await phone.goOffline();
  for (const [store, count] of Object.entries(PHOTO_COUNTS)) {
    await submitPhotoRecord(home, { store, images: photos.slice(-count) });
    await home.goBack();
  }
  const submissions = await home.openMySubmissions('Queued');
  await captureScreen('media-queue-offline');

  await injectUploadFaults(phone.page);
  await phone.goOnline();
  await submissions.getText('Photo 4 of 5').waitFor();
  await captureScreen('media-queue-sending');

  await submissions.openTab('Failed 1');
  await captureScreen('media-queue-failed');

  await home.goBack();
  await home.openDrawerItem('Settings');
  await home.getText('Send videos on Wi-Fi only').click();
  await captureScreen('settings-storage');

  await home.getButton('Free up space').click();
  await captureScreen('settings-storage-confirm');

  await phone.goOffline();
  await home.chooseInSheet('Remove copies');
  await home.page.getByRole('status').waitFor();
  await home.goBack();
  await home.getRow('Temple Gate').click();
  await home.getButton('Open photo 1').click();
  await captureScreen('capture-viewer-offline');
});
