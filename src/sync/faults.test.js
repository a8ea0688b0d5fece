import fc from 'fast-check';
import { FAULT_STEPS } from '../../dev/testing/faults/faultSteps';
import FaultyPhone from '../../dev/testing/faults/FaultyPhone';
import {
  expectCachedVersions,
  expectDelivery,
  expectIntactDrafts,
  expectOnlyOwnRecords,
  expectTaskStatuses,
} from '../../dev/testing/faults/invariants';
import { USER_STEPS } from '../../dev/testing/faults/userSteps';
import { advanceTime } from '../../dev/testing/TestPhone';
import { hasTransientFailure } from '../domain/queue';
import { selectRecords } from '../store/queueSlice';
import { selectSessionStatus } from '../store/sessionSlice';
import { selectTemplateVersion } from '../store/templateVersionsSlice';

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 100);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TEST_TIMEOUT_MS = 120000 + RUN_COUNT * 1000;
// Exceeds the longest retry delay.
const RECOVERY_TIMEOUT_MS = 15 * 60000;
const POLL_INTERVAL_MS = 5000;
// More requests than this in one sequence indicate a loop without backoff.
const MAX_REQUEST_COUNT = 1000;

const STEPS = { ...USER_STEPS, ...FAULT_STEPS };

const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([step, { weight, parameters }]) => ({
    weight,
    arbitrary: fc.record(
      { step: fc.constant(step), ...parameters },
      { noNullPrototype: true },
    ),
  })),
);

const isSignedIn = phone =>
  phone.appProcess.isAlive &&
  phone.selectState(selectSessionStatus) === 'signedIn';

const canOpenForm = phone =>
  isSignedIn(phone) &&
  phone.selectState(selectTemplateVersion, phone.buildInput());

const hasPendingRecords = phone =>
  phone
    .selectState(selectRecords)
    .some(record => record.status === 'queued' || hasTransientFailure(record));

/** The user only reopens a killed app and signs in when asked. Nothing requests a sync. */
const waitForRecovery = async phone => {
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  do {
    await phone.resumeSession();
    await advanceTime(POLL_INTERVAL_MS);
  } while (
    (!isSignedIn(phone) || hasPendingRecords(phone)) &&
    Date.now() < deadline
  );
};

const runSequence = async (phone, steps) => {
  const model = [];
  const statusesByTaskId = new Map();
  await waitForRecovery(phone);

  for (const [stepIndex, { step, ...parameters }] of steps.entries()) {
    const context = { phone, model, statusesByTaskId, stepIndex };
    await phone.resumeSession();
    if (step in FAULT_STEPS || canOpenForm(phone)) {
      await STEPS[step].run(context, parameters);
    }

    expectIntactDrafts(context);
    expectOnlyOwnRecords(context);
    expectCachedVersions(context);
    expect(phone.network.requestCount).toBeLessThan(MAX_REQUEST_COUNT);
  }

  phone.stopFaults();
  await waitForRecovery(phone);
  if (steps.some(({ step }) => step === 'switchUser')) {
    await phone.switchUser();
    await waitForRecovery(phone);
  }

  expectIntactDrafts({ phone, model });
  model.forEach(expectation => expectDelivery(phone, expectation));
  expectTaskStatuses(phone, statusesByTaskId);
};

test(
  'delivers every submitted record exactly once and keeps every draft under random faults',
  async () => {
    const sequences = fc.array(stepArbitrary, {
      minLength: 1,
      maxLength: 40,
      size: 'max',
    });
    const property = fc.asyncProperty(sequences, async steps => {
      const phone = new FaultyPhone();
      try {
        await runSequence(phone, steps);
      } finally {
        phone.appProcess.kill();
        phone.stopTriggers();
        jest.clearAllTimers();
        jest.clearAllMocks();
      }
    });

    await fc.assert(property, {
      numRuns: RUN_COUNT,
      seed: SEED,
      includeErrorInReport: true,
    });
  },
  TEST_TIMEOUT_MS,
);
