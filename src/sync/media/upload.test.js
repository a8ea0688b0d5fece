import { AxiosError } from 'axios';
import { throwNetworkError } from '../../../dev/fakeApi';
import {
  captureMedia,
  createMediaPhone,
} from '../../../dev/testing/mediaRecords';
import { advanceTime } from '../../../dev/testing/TestPhone';
import { MEBIBYTE } from '../../domain/media';
import { savePreferences } from '../../store/preferencesSlice';
import { selectQueuedCount } from '../../store/queueSlice';
import { reopenRecord } from '../submissionChanges';
import { syncNow } from '../synchronize';
import { loadMediaUri } from './mediaUris';

const KIBIBYTE = 1024;
const PART_DURATION_MS = 1000;

const delayParts = phone =>
  phone.api.interceptRequests('PUT /media', async respond => {
    await new Promise(resolve => setTimeout(resolve, PART_DURATION_MS));
    return respond();
  });

test('resumes photo 2 of 3 after a dropped connection and a restart', async () => {
  const phone = await createMediaPhone();
  const input = await captureMedia(phone, { sizes: Array(3).fill(MEBIBYTE) });
  const restoreConnection = phone.api.interceptRequests(
    `PUT /media/${input.values.photo[1].mediaId}`,
    (respond, { params }) =>
      params.offset > 0 ? throwNetworkError() : respond(),
  );
  await phone.submitDraft(input);
  expect(phone.api.countRequests('POST /submissions')).toBe(0);
  const partCount = phone.api.countRequests('PUT /media');

  restoreConnection();
  await phone.restartApp();
  await phone.dispatch(syncNow());

  expect(phone.api.data.submissionsById.get(input.id).mediaIds).toHaveLength(3);
  expect(phone.api.countRequests('PUT /media')).toBe(partCount + 1);
});

test('resends at most 1 MiB of a 50 MB upload that is cut at 90%', async () => {
  const bytes = 50 * MEBIBYTE;
  const phone = await createMediaPhone();
  const input = await captureMedia(phone, { kind: 'video', sizes: [bytes] });
  let sentBytes = 0;
  let maxSentBytes = bytes * 0.9;
  phone.api.interceptRequests('PUT /media', (respond, { data }) => {
    sentBytes += data.byteLength;
    return sentBytes > maxSentBytes ? throwNetworkError() : respond();
  });
  await phone.submitDraft(input);
  expect(phone.getRecord(input.id).failureCount).toBe(1);

  maxSentBytes = Infinity;
  await phone.restartApp();
  await phone.dispatch(syncNow());

  expect(phone.api.data.submissionsById.has(input.id)).toBe(true);
  expect(sentBytes - bytes).toBeLessThanOrEqual(MEBIBYTE);
});

test('halves the part size after each timeout, down to 32 KiB', async () => {
  const phone = await createMediaPhone();
  const partSizes = [];
  phone.api.interceptRequests('PUT /media', (_, { data }) => {
    partSizes.push(data.byteLength / KIBIBYTE);
    throw new AxiosError('simulated timeout', AxiosError.ECONNABORTED);
  });

  await phone.submitDraft(await captureMedia(phone, { sizes: [MEBIBYTE] }));
  await advanceTime(3600000);
  await phone.dispatch(syncNow());

  expect(partSizes).toEqual([512, 256, 128, 64, 32, 32]);
});

test('keeps the shortest retry delay while each attempt makes progress', async () => {
  const phone = await createMediaPhone();
  const input = await captureMedia(phone, { sizes: [4 * MEBIBYTE] });
  phone.api.interceptRequests('PUT /media', respond => {
    respond();
    throwNetworkError();
  });

  await phone.submitDraft(input);
  await advanceTime(8 * 5000);

  expect(phone.api.data.submissionsById.has(input.id)).toBe(true);
});

test('sends three parts at a time', async () => {
  const phone = await createMediaPhone();
  delayParts(phone);

  await phone.submitDraft(
    await captureMedia(phone, { sizes: Array(8).fill(KIBIBYTE) }),
  );

  expect(phone.api.countRequests('PUT /media')).toBe(3);
});

test('sends a later record while three large videos are uploading', async () => {
  const phone = await createMediaPhone();
  delayParts(phone);
  for (let index = 0; index < 3; index += 1) {
    await phone.submitDraft(
      await captureMedia(phone, { kind: 'video', sizes: [10 * MEBIBYTE] }),
    );
  }

  const id = await phone.submitDraft(await captureMedia(phone));
  await advanceTime(2 * PART_DURATION_MS);

  expect([...phone.api.data.submissionsById.keys()]).toEqual([id]);
});

test('sends a record while another of its batch is stalled', async () => {
  const phone = await createMediaPhone();
  await phone.setOnline(false);
  const stalled = await captureMedia(phone);
  await phone.submitDraft(stalled);
  const id = await phone.submitDraft(await captureMedia(phone));
  phone.api.interceptRequests(
    `PUT /media/${stalled.values.photo[0].mediaId}`,
    () => new Promise(() => {}),
  );

  await phone.setOnline(true);
  phone.dispatch(syncNow());
  await advanceTime(1000);

  expect([...phone.api.data.submissionsById.keys()]).toEqual([id]);
});

test('declares and writes a backlog in batches', async () => {
  const phone = await createMediaPhone();
  await phone.setOnline(false);
  for (let index = 0; index < 30; index += 1) {
    await phone.submitDraft(await captureMedia(phone, { sizes: [10, 10] }));
  }

  await phone.setOnline(true);
  await phone.dispatch(syncNow());

  expect(phone.selectState(selectQueuedCount)).toBe(0);
  expect(phone.api.countRequests('POST /media')).toBe(2);
  expect(phone.api.countRequests('POST /submissions')).toBe(2);
});

test('holds only the record with a video until there is Wi-Fi', async () => {
  const phone = await createMediaPhone();
  await phone.dispatch(savePreferences({ requiresWifiForVideos: true }));
  await phone.setConnectivity({ isWifi: false });
  await phone.submitDraft(await captureMedia(phone, { kind: 'video' }));
  const photoRecordId = await phone.submitDraft(await captureMedia(phone));
  expect([...phone.api.data.submissionsById.keys()]).toEqual([photoRecordId]);

  await phone.setConnectivity({ isWifi: true });
  await phone.dispatch(syncNow());

  expect(phone.api.data.submissionsById.size).toBe(2);
});

test('uploads the poster of a video', async () => {
  const phone = await createMediaPhone();
  const thumbnailUri = phone.device.files.createTemporaryFile('poster');

  await phone.submitDraft(
    await captureMedia(phone, { kind: 'video', thumbnailUri }),
  );

  const [media] = phone.api.data.mediaById.values();
  expect(media.poster.toString()).toBe('poster');
});

test('stops uploading when the record becomes a draft again', async () => {
  const phone = await createMediaPhone();
  delayParts(phone);
  const id = await phone.submitDraft(
    await captureMedia(phone, { sizes: [4 * MEBIBYTE] }),
  );

  await phone.dispatch(reopenRecord(id));
  await advanceTime(10 * PART_DURATION_MS);

  expect(phone.api.countRequests('PUT /media')).toBe(1);
  expect(phone.getRecord(id).status).toBe('draft');
});

test.each([
  ['POST /media', '<html></html>'],
  ['POST /media', { items: [] }],
  ['PUT /media', '<html></html>'],
  ['PUT /media', {}],
])('keeps the record queued when %s answers %j', async (prefix, data) => {
  const phone = await createMediaPhone();
  phone.api.interceptRequests(prefix, () => ({ status: 200, data }));

  const id = await phone.submitDraft(await captureMedia(phone));

  expect(phone.getRecord(id)).toMatchObject({
    status: 'queued',
    errorCode: 'unexpected_response',
  });
});

test('shows and uploads a queued photo after the container moves and the cache is emptied', async () => {
  const phone = await createMediaPhone();
  await phone.setOnline(false);
  const input = await captureMedia(phone);
  await phone.submitDraft(input);

  phone.device.files.containerDirectory = '/moved';
  await phone.device.files.removePath('cache');
  await phone.restartApp();
  const [item] = input.values.photo;
  const uri = await phone.dispatch(
    loadMediaUri({ item, kind: 'photo', variant: 'thumbnail' }),
  );
  await phone.setOnline(true);
  await phone.dispatch(syncNow());

  expect(uri).toMatch('file:///moved/documents/');
  expect(phone.api.data.submissionsById.has(input.id)).toBe(true);
});
