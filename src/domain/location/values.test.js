import { classifyPresence } from './values';

test.each([
  ['onSite', { placeDistanceMeters: 22, accuracyMeters: 8 }],
  ['offSite', { placeDistanceMeters: 410, accuracyMeters: 8 }],
  ['uncertain', { placeDistanceMeters: 22, accuracyMeters: 2000 }],
  ['mocked', { placeDistanceMeters: 0, accuracyMeters: 1, isMocked: true }],
  ['noFix', { captureSource: 'place' }],
  [null, { captureSource: 'gps', accuracyMeters: 8 }],
])('presence is %s for %j', (expected, location) => {
  expect(classifyPresence(location)).toBe(expected);
});
