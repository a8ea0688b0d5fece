import Geolocation from '@react-native-community/geolocation';
import geolocation from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
}));

const stopFunctions = [];

const addWatcher = () => {
  const stopWatch = geolocation.watchPosition({
    onFix: jest.fn(),
    onServiceDisabled: jest.fn(),
  });
  stopFunctions.push(stopWatch);
  return stopWatch;
};

afterEach(() => {
  stopFunctions.splice(0).forEach(stopWatch => stopWatch());
  jest.clearAllMocks();
});

test('keeps the native watch when a second watcher starts and stops', () => {
  addWatcher();

  const stopSecondWatch = addWatcher();
  stopSecondWatch();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test('clears the native watch when the last watcher stops', () => {
  const stopWatch = addWatcher();
  Geolocation.clearWatch.mockClear();

  stopWatch();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('restarts the native watch for a new watcher when the service was disabled', () => {
  addWatcher();
  const [, reportError] = Geolocation.watchPosition.mock.lastCall;
  reportError({ message: 'No location provider available.' });

  addWatcher();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});
