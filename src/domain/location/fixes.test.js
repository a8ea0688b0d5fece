import { createFreshnessCheck } from './fixes';

const NOW = Date.UTC(2027, 0, 12);
const HOUR_MS = 3600000;

test('rejects cached fixes that are delivered together', () => {
  const isFreshFix = createFreshnessCheck();
  isFreshFix({ timestamp: NOW - HOUR_MS }, NOW);

  expect(isFreshFix({ timestamp: NOW - HOUR_MS + 1000 }, NOW)).toBe(false);
});

test('rejects a cached fix that is delivered again', () => {
  const isFreshFix = createFreshnessCheck();
  isFreshFix({ timestamp: NOW - HOUR_MS }, NOW);

  expect(isFreshFix({ timestamp: NOW - HOUR_MS }, NOW + 100)).toBe(false);
});

test('accepts live fixes on a phone whose clock is an hour fast', () => {
  const isFreshFix = createFreshnessCheck();
  isFreshFix({ timestamp: NOW }, NOW + HOUR_MS);

  expect(isFreshFix({ timestamp: NOW + 1000 }, NOW + HOUR_MS + 1020)).toBe(
    true,
  );
});
