import { captureMedia, createMediaPhone } from '../../dev/testing/mediaRecords';
import { advanceTime } from '../../dev/testing/TestPhone';
import { loadMediaUri } from '../sync/media/mediaUris';
import { clearCachedFiles } from '../sync/media/storageSpace';
import { syncNow } from '../sync/synchronize';
import { DOWNLOAD_TIMEOUT_MS, loadPictures } from './pictures';

let phone;
let submission;

const countMissingPictures = async () =>
  (await phone.dispatch(loadPictures({ submission, version: phone.version })))
    .missingCount;

const sendRecord = async () => {
  await phone.setOnline(true);
  await phone.dispatch(syncNow());
};

beforeEach(async () => {
  phone = await createMediaPhone();
  await phone.setOnline(false);
  submission = await captureMedia(phone);
  await phone.submitDraft(submission);
});

test('finds the photo of a just-synced record while offline', async () => {
  await sendRecord();
  await phone.setOnline(false);

  expect(phone.getRecord(submission.id)).toBeUndefined();
  expect(await countMissingPictures()).toBe(0);
});

test('finds a photo whose record syncs while it is read', async () => {
  phone.device.images.resizeImage.mockImplementationOnce(async uri => {
    await sendRecord();
    throw new Error(`no file at uri=${uri}`);
  });

  expect(await countMissingPictures()).toBe(0);
  expect(phone.device.images.resizeImage.mock.lastCall[0]).toContain('/cache/');
});

test('counts an undecodable photo as missing', async () => {
  phone.device.images.resizeImage.mockRejectedValue(new Error('invalid JPEG'));

  expect(await countMissingPictures()).toBe(1);
});

describe('when the photo is only on the server', () => {
  beforeEach(async () => {
    await sendRecord();
    await phone.dispatch(clearCachedFiles());
  });

  test('downloads it', async () => {
    expect(await countMissingPictures()).toBe(0);
  });

  test('uses its cached thumbnail while offline', async () => {
    const [item] = submission.values.photo;
    await phone.dispatch(
      loadMediaUri({ item, kind: 'photo', variant: 'thumbnail' }),
    );
    await phone.setOnline(false);

    expect(await countMissingPictures()).toBe(0);
  });

  test('counts it as missing when its downloads stall', async () => {
    phone.api.interceptRequests('GET /media', () => new Promise(() => {}));

    const missingCount = countMissingPictures();
    await advanceTime(2 * DOWNLOAD_TIMEOUT_MS);

    expect(await missingCount).toBe(1);
  });
});
