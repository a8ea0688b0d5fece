import {
  captureMedia,
  createMediaPhone,
  listStoredPaths,
} from '../../../dev/testing/mediaRecords';
import { advanceTime } from '../../../dev/testing/TestPhone';
import { MEBIBYTE } from '../../domain/media';
import { signOut } from '../session';
import { discardRecord } from '../submissionChanges';
import { refreshNow } from '../synchronize';
import { createUserThunk } from '../userScope';
import { discardUnsavedMedia } from './localMedia';
import { loadMediaUri } from './mediaUris';
import { clearCachedFiles, ensureFreeSpace } from './storageSpace';

const getUserStorage = createUserThunk(scope => scope.storage);

const loadPhoto = (phone, { values }) =>
  phone.dispatch(
    loadMediaUri({ item: values.photo[0], kind: 'photo', variant: 'content' }),
  );

const createPhoneWithSyncedPhoto = async options => {
  const phone = await createMediaPhone();
  const input = await captureMedia(phone, options);
  await phone.submitDraft(input);
  return { phone, input };
};

describe('unsent media', () => {
  test.each([
    [10 * MEBIBYTE + 1, 'photo_too_large'],
    [0, 'file_empty'],
  ])(
    'a photo of %i bytes is refused and leaves no file',
    async (size, code) => {
      const phone = await createMediaPhone();

      const capture = captureMedia(phone, { sizes: [size] });

      await expect(capture).rejects.toMatchObject({ code });
      expect(listStoredPaths(phone, 'documents')).toEqual([]);
    },
  );

  test('stays with a draft that could not be discarded', async () => {
    const phone = await createMediaPhone();
    const input = await captureMedia(phone);
    await phone.saveDraft(input);
    const storage = await phone.dispatch(getUserStorage());
    jest
      .spyOn(storage.records, 'removeMany')
      .mockRejectedValue(new Error('simulated I/O error'));

    await expect(phone.dispatch(discardRecord(input.id))).rejects.toThrow(
      'simulated I/O error',
    );

    expect(listStoredPaths(phone, 'documents')).toHaveLength(1);
  });

  test('a recording can be stored again after a failed write', async () => {
    const phone = await createMediaPhone();
    const uri = phone.device.files.createTemporaryFile('video');
    const storeVideo = () => phone.storeMedia({ kind: 'video', uri });
    phone.device.storage.isFull = true;
    await expect(storeVideo()).rejects.toMatchObject({
      code: 'storage_write_failed',
    });

    phone.device.storage.isFull = false;

    expect(await storeVideo()).toMatchObject({ bytes: 5 });
  });

  test('is removed with its draft', async () => {
    const phone = await createMediaPhone();
    const id = await phone.saveDraft(await captureMedia(phone));

    await phone.dispatch(discardRecord(id));

    expect(listStoredPaths(phone, 'documents')).toEqual([]);
  });

  test('is removed when a form preview closes', async () => {
    const phone = await createMediaPhone();
    const { id } = await captureMedia(phone);

    await phone.dispatch(discardUnsavedMedia(id));

    expect(listStoredPaths(phone, 'documents')).toEqual([]);
  });

  test('is removed at app start unless it has a record', async () => {
    const phone = await createMediaPhone();
    await phone.saveDraft(await captureMedia(phone));
    const draftPaths = listStoredPaths(phone, 'documents');
    await captureMedia(phone);

    await phone.restartApp();

    expect(listStoredPaths(phone, 'documents')).toEqual(draftPaths);
  });

  test('stays while its record is unreadable', async () => {
    const phone = await createMediaPhone();
    const id = await phone.saveDraft(await captureMedia(phone));
    phone.device.storage
      .getEntries(`waypost-user-${phone.user.id}`)
      .set(`record/${id}`, '{');

    await phone.restartApp();
    await phone.dispatch(signOut());

    expect(listStoredPaths(phone, 'documents')).toHaveLength(1);
  });

  test('waits for its own user after a sign-out', async () => {
    const phone = await createMediaPhone();
    await phone.setOnline(false);
    const id = await phone.submitDraft(await captureMedia(phone));
    await phone.dispatch(signOut());
    await phone.setOnline(true);
    await phone.signIn(phone.addUser());
    expect(phone.api.data.mediaById.size).toBe(0);

    await phone.dispatch(signOut());
    await phone.signIn(phone.user);

    expect(phone.api.data.submissionsById.get(id).mediaIds).toHaveLength(1);
  });

  test('is never evicted: low storage is reported instead', async () => {
    const phone = await createMediaPhone();
    await phone.saveDraft(await captureMedia(phone, { sizes: [5 * MEBIBYTE] }));
    phone.device.files.capacityBytes = 32 * MEBIBYTE;

    const check = phone.dispatch(ensureFreeSpace('photo'));

    await expect(check).rejects.toMatchObject({ code: 'storage_low' });
    expect(listStoredPaths(phone, 'documents')).toHaveLength(1);
  });
});

describe('synced media', () => {
  test('moves to the cache and stays viewable offline', async () => {
    const { phone, input } = await createPhoneWithSyncedPhoto();
    await advanceTime(3600000);
    await phone.dispatch(refreshNow());

    await phone.setOnline(false);

    expect(await loadPhoto(phone, input)).toMatch('/cache/');
    expect(listStoredPaths(phone, 'documents')).toEqual([]);
  });

  test('is evicted, oldest first, to make room for a capture', async () => {
    const sizes = [5 * MEBIBYTE];
    const { phone } = await createPhoneWithSyncedPhoto({ sizes });
    await advanceTime(1000);
    const newer = await captureMedia(phone, { sizes });
    await phone.submitDraft(newer);
    phone.device.files.capacityBytes = 37 * MEBIBYTE;

    await phone.dispatch(ensureFreeSpace('photo'));

    expect(listStoredPaths(phone, 'cache')).toEqual([
      expect.stringContaining(newer.values.photo[0].mediaId),
    ]);
  });

  test('is removed at sign-out', async () => {
    const { phone } = await createPhoneWithSyncedPhoto();

    await phone.dispatch(signOut());

    expect(listStoredPaths(phone, 'cache')).toEqual([]);
  });

  test('is removed when the refreshed submission no longer lists it', async () => {
    const { phone, input } = await createPhoneWithSyncedPhoto();
    phone.api.data.submissionsById.get(input.id).mediaIds = [];

    await phone.dispatch(refreshNow());

    expect(listStoredPaths(phone, 'cache')).toEqual([]);
  });

  test('is downloaded once after an eviction', async () => {
    const { phone, input } = await createPhoneWithSyncedPhoto();
    await phone.dispatch(clearCachedFiles());

    await Promise.all([loadPhoto(phone, input), loadPhoto(phone, input)]);
    await loadPhoto(phone, input);

    expect(phone.api.countRequests('GET /media')).toBe(1);
  });

  test('is not replaced by a Wi-Fi sign-in page', async () => {
    const { phone, input } = await createPhoneWithSyncedPhoto();
    await phone.dispatch(clearCachedFiles());
    phone.api.interceptRequests('GET /media', () => ({
      status: 200,
      headers: { 'content-type': 'text/html' },
      data: '<html></html>',
    }));

    await expect(loadPhoto(phone, input)).rejects.toMatchObject({
      code: 'unexpected_response',
    });
    expect(listStoredPaths(phone, 'cache')).toEqual([]);
  });
});
