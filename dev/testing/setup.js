import { Platform, ReactNativeVersion } from 'react-native';
import { contractViolations } from '../fakeApi/contract';

// The Jest preset reports version 1000.0.0, for which React Navigation uses a deprecated API.
Object.assign(Platform.constants.reactNativeVersion, ReactNativeVersion);

// Retry delays and animations run on fake timers, so no test waits for real time.
beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  expect(contractViolations.splice(0)).toEqual([]);
});
