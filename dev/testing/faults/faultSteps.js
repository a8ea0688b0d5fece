import fc from 'fast-check';
import { buildErrorResponse } from '../../fakeApi/responses';
import { advanceTime } from '../TestPhone';
import { NETWORK_FAULTS } from './FaultyNetwork';

export const REJECTION_CODE = 'invalid_answers';

const YEAR_MS = 365 * 24 * 3600000;

// A lasting fault ends more often than it starts, so that most user steps take effect.
const isActive = fc.constantFrom(false, false, true);

/** Steps of the environment, in the format of USER_STEPS. */
export const FAULT_STEPS = {
  advanceTime: {
    weight: 10,
    parameters: {
      delayMs: fc.oneof(fc.nat(100), fc.constantFrom(200, 1500, 6000, 65000)),
    },
    run: (_, { delayMs }) => advanceTime(delayMs),
  },
  killAtWrite: {
    weight: 3,
    // A low index falls within the next user action, and a high one within its sync.
    parameters: { killPointIndex: fc.oneof(fc.nat(4), fc.nat(30)) },
    run: ({ phone }, { killPointIndex }) =>
      phone.appProcess.scheduleKill(killPointIndex),
  },
  restartApp: {
    weight: 1,
    parameters: { killPointIndex: fc.oneof(fc.constant(Infinity), fc.nat(8)) },
    run: ({ phone }, { killPointIndex }) => phone.restartApp(killPointIndex),
  },
  failRequests: {
    weight: 4,
    parameters: {
      name: fc.constantFrom(...Object.keys(NETWORK_FAULTS)),
      pathPrefix: fc.constantFrom(
        '/submissions/',
        '/submissions',
        '/media/',
        '/media',
        '/',
      ),
      count: fc.constantFrom(1, 1, 2, 6),
    },
    run: ({ phone }, fault) => phone.network.addFault(fault),
  },
  setOffline: {
    weight: 1,
    parameters: { isOffline: isActive },
    run: ({ phone }, { isOffline }) => phone.setOnline(!isOffline),
  },
  setDiskFull: {
    weight: 2,
    parameters: { isFull: isActive },
    run: ({ phone }, { isFull }) => {
      phone.device.storage.isFull = isFull;
    },
  },
  setLicenceExpired: {
    weight: 1,
    parameters: { isExpired: isActive },
    run: ({ phone }, { isExpired }) => {
      const { organisation } = phone.api.data;
      organisation.licenceStatus = isExpired ? 'expired' : 'active';
    },
  },
  expireToken: {
    weight: 1,
    run: ({ phone }) => phone.expireTokens(),
  },
  shiftClock: {
    weight: 1,
    parameters: { offsetMs: fc.constantFrom(-YEAR_MS, -90000, 90000, YEAR_MS) },
    run: (_, { offsetMs }) => jest.setSystemTime(Date.now() + offsetMs),
  },
  switchUser: { weight: 1, run: ({ phone }) => phone.switchUser() },
  rejectLatestSubmission: {
    weight: 1,
    run: ({ phone, model }) =>
      phone.api.data.rejectionsById.set(
        model.at(-1)?.id,
        buildErrorResponse(422, REJECTION_CODE, { store: 'too_long' }),
      ),
  },
  deleteUnclaimedMedia: {
    weight: 1,
    run: ({ phone }) => {
      const { mediaById, revisions } = phone.api.data;
      const claimedIds = revisions.flatMap(({ mediaIds }) => mediaIds);
      [...mediaById.keys()]
        .filter(id => !claimedIds.includes(id))
        .forEach(id => mediaById.delete(id));
    },
  },
};
