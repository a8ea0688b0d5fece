import TestPhone, { advanceTime } from '../../dev/testing/TestPhone';
import { selectRecords, selectUnreadableCount } from '../store/queueSlice';
import { selectSessionStatus } from '../store/sessionSlice';
import { signOut } from './session';
import { syncNow } from './synchronize';

let phone;

beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

const getStoredEntries = () =>
  phone.device.storage.getEntries(`waypost-user-${phone.user.id}`);

const queueAndSignOut = async () => {
  await phone.setOnline(false);
  const id = await phone.submitDraft();
  await phone.dispatch(signOut());
  await phone.setOnline(true);
  return id;
};

test('a second user neither sees nor sends the queued record of the first', async () => {
  await queueAndSignOut();

  await phone.signIn(phone.addUser());

  expect(phone.selectState(selectRecords)).toEqual([]);
  expect(phone.api.data.revisions).toEqual([]);
});

test('a queued record syncs when its author signs in again', async () => {
  const id = await queueAndSignOut();

  await phone.signIn(phone.user);

  expect(phone.api.data.submissionsById.get(id).authorId).toBe(phone.user.id);
});

test('sign-out removes the token', async () => {
  await phone.dispatch(signOut());

  expect(await phone.device.keychain.readCredentials()).toBeNull();
});

test('sign-out removes the caches', async () => {
  await phone.submitDraft();

  await phone.dispatch(signOut());

  expect([...getStoredEntries().keys()]).toEqual(['schemaVersion']);
});

test('a record that met an expired token syncs after the next sign-in', async () => {
  phone.api.data.usersByToken.clear();
  const id = await phone.submitDraft();
  expect(phone.selectState(selectSessionStatus)).toBe('signedOut');

  await phone.signIn(phone.user);

  expect(phone.api.data.submissionsById.has(id)).toBe(true);
});

test('an expired licence still blocks after an offline restart', async () => {
  phone.api.data.organisation.licenceStatus = 'expired';
  await phone.dispatch(syncNow());
  await advanceTime();

  await phone.setOnline(false);
  await phone.restartApp();

  expect(phone.selectState(selectSessionStatus)).toBe('licenceExpired');
});

test('the queue resumes after the licence is renewed', async () => {
  phone.api.data.organisation.licenceStatus = 'expired';
  const id = await phone.submitDraft();

  phone.api.data.organisation.licenceStatus = 'active';
  await phone.dispatch(syncNow());

  expect(phone.api.data.submissionsById.has(id)).toBe(true);
});

test('one unreadable record does not hide the others', async () => {
  const id = await phone.saveDraft();
  getStoredEntries().set('record/corrupt', '{"id":');

  await phone.restartApp();

  expect(phone.selectState(selectRecords)).toMatchObject([{ id }]);
  expect(phone.selectState(selectUnreadableCount)).toBe(1);
});

test('an unreadable record survives a restart and a sign-out', async () => {
  getStoredEntries().set('record/corrupt', '{"id":');

  await phone.restartApp();
  await phone.dispatch(signOut());

  expect(getStoredEntries().get('record/corrupt')).toBe('{"id":');
});

test('a failed read stops the start instead of showing an empty app', async () => {
  const { createStorage } = phone.device;
  phone.device.createStorage = name => ({
    ...createStorage(name),
    getAllKeys: () => Promise.reject(new Error('simulated I/O error')),
  });

  await phone.restartApp();

  expect(phone.selectState(selectSessionStatus)).toBe('startFailed');
});

test('the next start completes a sign-out that a kill interrupted', async () => {
  const { files, keychain } = phone.device;
  const cachedPath = `cache/users/${phone.user.id}/media/photo.jpg`;
  await files.moveFile(files.createTemporaryFile(), cachedPath);
  jest.spyOn(files, 'removePath').mockReturnValueOnce(new Promise(() => {}));
  phone.dispatch(signOut());
  await advanceTime();

  await phone.restartApp();

  expect(await files.getUri(cachedPath)).toBeNull();
  expect(await keychain.readCredentials()).toBeNull();
});

test('a renewal that met a full disk is stored by the next refresh', async () => {
  phone.api.data.organisation.licenceStatus = 'expired';
  await phone.dispatch(syncNow());
  await advanceTime();
  phone.api.data.organisation.licenceStatus = 'active';
  phone.device.storage.isFull = true;
  await phone.dispatch(syncNow());
  phone.device.storage.isFull = false;

  await phone.dispatch(syncNow());
  await phone.restartApp();

  expect(phone.selectState(selectSessionStatus)).toBe('signedIn');
});
