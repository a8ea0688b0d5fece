import { buildErrorResponse } from '../../../dev/fakeApi/responses';
import {
  captureMedia,
  createMediaPhone,
  listStoredPaths,
} from '../../../dev/testing/mediaRecords';
import { advanceTime } from '../../../dev/testing/TestPhone';
import { sendDueRecords, syncNow } from '../synchronize';

const buildRejectedRecord = code => ({
  status: 'failed',
  failureKind: 'rejected',
  errorCode: code,
  fieldErrors: { photo: code },
});

test('uploads again after one checksum mismatch', async () => {
  const phone = await createMediaPhone();
  const removeInterceptor = phone.api.interceptRequests('PUT /media', () => {
    removeInterceptor();
    return buildErrorResponse(422, 'media_checksum_mismatch');
  });

  const id = await phone.submitDraft(await captureMedia(phone));

  expect(phone.api.data.submissionsById.has(id)).toBe(true);
});

test('rejects the field after a second checksum mismatch', async () => {
  const phone = await createMediaPhone();
  const input = await captureMedia(phone);
  const [path] = listStoredPaths(phone, 'documents');
  phone.device.files.filesByPath.get(path).content.fill(0);

  await phone.submitDraft(input);

  expect(phone.getRecord(input.id)).toMatchObject(
    buildRejectedRecord('media_checksum_mismatch'),
  );
  expect(phone.api.countRequests('PUT /media')).toBe(2);
});

test('keeps the record and its file when the type is refused', async () => {
  const phone = await createMediaPhone();
  phone.api.interceptRequests('PUT /media', () =>
    buildErrorResponse(422, 'media_type_invalid'),
  );

  const id = await phone.submitDraft(await captureMedia(phone));
  await phone.restartApp();

  expect(phone.getRecord(id)).toMatchObject(
    buildRejectedRecord('media_type_invalid'),
  );
  expect(listStoredPaths(phone, 'documents')).toHaveLength(1);
});

/** Queues two records that share a declaration, which the server refuses because of the first. */
const queueRefusedDeclaration = async phone => {
  await phone.setOnline(false);
  const refused = await captureMedia(phone);
  await phone.submitDraft(refused);
  const validId = await phone.submitDraft(await captureMedia(phone));
  const [{ mediaId }] = refused.values.photo;
  phone.api.interceptRequests('POST /media', (respond, { data }) =>
    data.includes(mediaId)
      ? buildErrorResponse(413, 'media_too_large', {
          [mediaId]: 'media_too_large',
        })
      : respond(),
  );
  await phone.setOnline(true);
  return { refusedId: refused.id, validId };
};

test('rejects only the record whose declared size is refused', async () => {
  const phone = await createMediaPhone();
  const { refusedId, validId } = await queueRefusedDeclaration(phone);

  await phone.dispatch(syncNow());

  expect(phone.getRecord(refusedId)).toMatchObject(
    buildRejectedRecord('media_too_large'),
  );
  expect(phone.api.data.submissionsById.has(validId)).toBe(true);
});

test('backs off while a full disk cannot store a refusal', async () => {
  const phone = await createMediaPhone();
  await queueRefusedDeclaration(phone);
  phone.device.storage.isFull = true;
  // Ends a loop without backoff, which would otherwise hang the test.
  phone.store.subscribe(() => {
    phone.device.storage.isFull = phone.api.countRequests('POST /media') < 100;
  });

  phone.dispatch(sendDueRecords());
  await advanceTime(120000);

  expect(phone.api.countRequests('POST /media')).toBeLessThanOrEqual(6);
});

test('rejects the field whose local file is missing', async () => {
  const phone = await createMediaPhone();
  const input = await captureMedia(phone);
  await phone.device.files.removePath('documents');

  await phone.submitDraft(input);

  expect(phone.getRecord(input.id)).toMatchObject(
    buildRejectedRecord('media_file_missing'),
  );
});

test('uploads again and resends at once after media_missing', async () => {
  const phone = await createMediaPhone();
  const removeInterceptor = phone.api.interceptRequests(
    'POST /submissions',
    respond => {
      removeInterceptor();
      phone.api.data.mediaById.clear();
      return respond();
    },
  );

  const id = await phone.submitDraft(await captureMedia(phone));

  expect(phone.api.data.submissionsById.has(id)).toBe(true);
  expect(phone.api.countRequests('PUT /media')).toBe(2);
});

test('runs out of retries when the server keeps losing the media', async () => {
  const phone = await createMediaPhone();
  phone.api.interceptRequests('POST /submissions', respond => {
    phone.api.data.mediaById.clear();
    return respond();
  });

  const id = await phone.submitDraft(await captureMedia(phone));
  await advanceTime(3600000);

  expect(phone.getRecord(id).failureKind).toBe('transient');
  expect(phone.api.countRequests('POST /submissions')).toBe(5);
});

test('rejects the field when neither the server nor the phone has its media', async () => {
  const phone = await createMediaPhone();

  const id = await phone.submitDraft({
    values: { photo: [{ mediaId: 'unknown' }] },
  });

  expect(phone.getRecord(id)).toMatchObject(
    buildRejectedRecord('media_file_missing'),
  );
});

test('sends a record whose stored template version is unreadable and no longer published', async () => {
  const phone = await createMediaPhone();
  await phone.setOnline(false);
  const id = await phone.submitDraft(await captureMedia(phone));
  phone.device.storage
    .getEntries(`waypost-user-${phone.user.id}`)
    .set(`templateVersion/${phone.version.templateId}/1`, '{');
  phone.api.data.templates = [];
  await phone.setOnline(true);

  await phone.restartApp();
  await phone.dispatch(syncNow());
  await advanceTime(3600000);

  expect(phone.api.data.submissionsById.has(id)).toBe(true);
});

test('declares media again when the server deletes it during the upload', async () => {
  const phone = await createMediaPhone();
  const removeInterceptor = phone.api.interceptRequests(
    'PUT /media',
    respondNormally => {
      removeInterceptor();
      phone.api.data.mediaById.clear();
      return respondNormally();
    },
  );

  const id = await phone.submitDraft(await captureMedia(phone));

  expect(phone.api.data.submissionsById.has(id)).toBe(true);
});
