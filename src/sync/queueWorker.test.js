import { throwNetworkError } from '../../dev/fakeApi';
import { buildErrorResponse } from '../../dev/fakeApi/responses';
import TestPhone, { advanceTime } from '../../dev/testing/TestPhone';
import { selectQueuedCount } from '../store/queueSlice';
import { selectSyncedSubmissions } from '../store/selectors/submissions';
import { selectSessionStatus } from '../store/sessionSlice';
import { refreshNow, sendDueRecords, syncNow } from './synchronize';
import { startForegroundSync, syncInBackground } from './triggers';

const BATCH = 'POST /submissions/batch';
const HOUR_MS = 3600000;

let phone;

beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

const getServerIds = () => [...phone.api.data.submissionsById.keys()];

const queueSubmissions = async count => {
  await phone.setOnline(false);
  const ids = [];
  for (let index = 0; index < count; index += 1) {
    ids.push(await phone.submitDraft());
  }
  await phone.setOnline(true);
  return ids;
};

test('moves an acknowledged submission from the queue to the synced list', async () => {
  const id = await phone.submitDraft();

  expect(phone.getRecord(id)).toBeUndefined();
  expect(phone.selectState(selectSyncedSubmissions)).toMatchObject([{ id }]);
});

test('counts no attempt while offline', async () => {
  await phone.setOnline(false);
  const id = await phone.submitDraft();

  await advanceTime(HOUR_MS);

  expect(phone.getRecord(id)).toMatchObject({
    status: 'queued',
    failureCount: 0,
    isOutcomeUnknown: false,
  });
});

test('sends a backlog of 200 records in 4 requests', async () => {
  await queueSubmissions(200);

  await phone.dispatch(sendDueRecords());

  expect([getServerIds().length, phone.api.countRequests(BATCH)]).toEqual([
    200, 4,
  ]);
});

test('retries after 5 s, 30 s, 2 min and 10 min', async () => {
  const attemptTimes = [];
  phone.api.interceptRequests(BATCH, () => {
    attemptTimes.push(Date.now());
    throwNetworkError();
  });

  await phone.submitDraft();
  await advanceTime(HOUR_MS);

  const delays = attemptTimes
    .slice(1)
    .map((time, index) => time - attemptTimes[index]);
  expect(delays).toEqual([5000, 30000, 120000, 600000]);
});

test('marks a record as a transient failure when retries run out', async () => {
  phone.api.interceptRequests(BATCH, throwNetworkError);

  const id = await phone.submitDraft();
  await advanceTime(HOUR_MS);

  expect(phone.getRecord(id)).toMatchObject({
    status: 'failed',
    failureKind: 'transient',
  });
});

test('stores one revision when the response is lost and the phone resends', async () => {
  const removeInterceptor = phone.api.interceptRequests(
    BATCH,
    respondNormally => {
      respondNormally();
      throwNetworkError();
    },
  );
  const id = await phone.submitDraft();
  removeInterceptor();

  await advanceTime(5000);

  expect(phone.api.data.revisions).toHaveLength(1);
  expect(phone.getRecord(id)).toBeUndefined();
});

test.each([
  { status: 200, data: '<html></html>' },
  { status: 302, data: '<html></html>' },
  { status: 401, data: '<html></html>' },
  { status: 403, data: '<html></html>' },
  { status: 200, data: {} },
])(
  'stays queued and signed in when a Wi-Fi page answers $status with $data',
  async response => {
    phone.api.interceptRequests('', () => response);

    await phone.submitDraft();
    await phone.dispatch(syncNow());

    expect([
      phone.selectState(selectQueuedCount),
      phone.selectState(selectSessionStatus),
    ]).toEqual([1, 'signedIn']);
  },
);

test('keeps the revision id when "Sync now" resends a write whose response was lost', async () => {
  phone.api.interceptRequests(BATCH, respondNormally => {
    respondNormally();
    throwNetworkError();
  });
  await phone.submitDraft();

  await phone.dispatch(syncNow());

  expect(phone.api.countRequests(BATCH)).toBe(2);
  expect(phone.api.data.revisions).toHaveLength(1);
});

test('retries on time after the clock is set back', async () => {
  phone.api.interceptRequests(BATCH, throwNetworkError);
  await phone.submitDraft();

  jest.setSystemTime(Date.now() - 24 * HOUR_MS);
  await advanceTime(5000);

  expect(phone.api.countRequests(BATCH)).toBe(2);
});

test('syncs the valid record and rejects the invalid one after an hour of 503', async () => {
  const [invalidId, validId] = await queueSubmissions(2);
  phone.api.data.rejectionsById.set(
    invalidId,
    buildErrorResponse(422, 'invalid_answers', { store: 'too_long' }),
  );
  const endOutage = phone.api.interceptRequests('', () =>
    buildErrorResponse(503, 'service_unavailable'),
  );
  phone.dispatch(startForegroundSync());
  await advanceTime(HOUR_MS);

  endOutage();
  await advanceTime(60000);

  expect(getServerIds()).toEqual([validId]);
  expect(phone.getRecord(invalidId)).toMatchObject({
    failureKind: 'rejected',
    fieldErrors: { store: 'too_long' },
  });
});

test('isolates a record that makes its batch fail with 500', async () => {
  const [faultyId, ...otherIds] = await queueSubmissions(20);
  phone.api.interceptRequests(BATCH, (respondNormally, config) =>
    config.data.includes(faultyId)
      ? buildErrorResponse(500, 'internal_error')
      : respondNormally(),
  );

  await phone.dispatch(sendDueRecords());
  await advanceTime(35000);

  expect(getServerIds().sort()).toEqual(otherIds.sort());
});

test('sends a new record while an earlier request is pending', async () => {
  const removeInterceptor = phone.api.interceptRequests(
    BATCH,
    () => new Promise(() => {}),
  );
  await phone.submitDraft();
  removeInterceptor();

  const id = await phone.submitDraft();

  expect(getServerIds()).toEqual([id]);
});

test('does not resend a rejected record without the user', async () => {
  const [id] = await queueSubmissions(1);
  phone.api.data.rejectionsById.set(
    id,
    buildErrorResponse(422, 'invalid_answers'),
  );
  await phone.dispatch(syncNow());

  await phone.dispatch(syncNow());

  expect(phone.api.countRequests(BATCH)).toBe(1);
});

test('resends a record that was rejected for access when the rights change', async () => {
  const [id] = await queueSubmissions(1);
  phone.api.data.rejectionsById.set(
    id,
    buildErrorResponse(403, 'missing_right'),
  );
  await phone.dispatch(syncNow());

  phone.user.rights.push('viewAll');
  phone.api.data.rejectionsById.clear();
  await phone.dispatch(refreshNow());
  await advanceTime();

  expect(getServerIds()).toEqual([id]);
});

test('sends nothing until the attempt can be recorded', async () => {
  await queueSubmissions(1);
  phone.device.storage.isFull = true;

  await phone.dispatch(sendDueRecords());

  expect(phone.api.countRequests(BATCH)).toBe(0);
});

test('sends stored records in a background fetch after a restart', async () => {
  const ids = await queueSubmissions(1);
  await phone.restartApp();

  await phone.dispatch(syncInBackground());

  expect(getServerIds()).toEqual(ids);
});
