import { act, screen } from '@testing-library/react-native';
import { emitAppState } from '../../../dev/testing/appState';
import { buildField } from '../../../dev/testing/builders';
import { buildPlace } from '../../../dev/testing/places';
import {
  pressElement,
  renderApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';
import { selectDrafts } from '../../store/queueSlice';
import { FIX_TIMEOUT_MS } from './sheet/useFixStatus';

const MINUTE_MS = 60000;
const PLACE = buildPlace();

const openLocationSheet = async ({ permission = 'granted', field } = {}) => {
  const phone = await TestPhone.create({
    template: {
      fields: [buildField('site', 'location', { required: true, ...field })],
    },
  });
  phone.api.data.places.push(PLACE);
  phone.device.permissions.statuses.location = permission;
  await phone.signIn(phone.user);
  await phone.setOnline(false);

  await renderApp(phone);
  await pressElement('Forms');
  await pressElement(/^Store visit/);
  await pressElement('Add location');
  return phone;
};

const emitFix = (phone, attributes) =>
  act(() => phone.device.geolocation.emitFix(attributes));

const getDraftValue = phone => phone.selectState(selectDrafts)[0].values.site;

test('stores the fix and the place that it is at while offline', async () => {
  const phone = await openLocationSheet();
  emitFix(phone);

  await pressElement('Use this location');

  expect(getDraftValue(phone)).toEqual({
    lat: 51.45021,
    lng: -2.59785,
    accuracyMeters: 8,
    capturedAt: expect.any(String),
    captureSource: 'gps',
    isMocked: false,
    placeId: PLACE.id,
    placeName: 'Quayside Market',
    placeDistanceMeters: 22,
  });
});

test('stores a fresh fix of 15 m instead of a 20-minute-old fix of 5 m', async () => {
  const phone = await openLocationSheet();

  emitFix(phone, {
    lat: 50,
    accuracyMeters: 5,
    timestamp: Date.now() - 20 * MINUTE_MS,
  });
  expect(
    screen.getByRole('button', { name: 'Use this location' }),
  ).toBeDisabled();
  emitFix(phone, { lat: 51, accuracyMeters: 15 });
  await pressElement('Use this location');

  expect(getDraftValue(phone)).toMatchObject({ lat: 51, accuracyMeters: 15 });
});

test('withdraws a fix after a minute without another', async () => {
  const phone = await openLocationSheet();
  emitFix(phone);

  await settleApp(MINUTE_MS);

  expect(
    screen.getByRole('button', { name: 'Use this location' }),
  ).toBeDisabled();
});

test('stores the true accuracy of a fix that is used anyway', async () => {
  const phone = await openLocationSheet();
  emitFix(phone, { accuracyMeters: 55 });

  await pressElement('Use anyway');

  expect(getDraftValue(phone).accuracyMeters).toBe(55);
});

test('stores the mock flag', async () => {
  const phone = await openLocationSheet();
  emitFix(phone, { isMocked: true });

  await pressElement('Use this location');

  expect(getDraftValue(phone).isMocked).toBe(true);
  expect(screen.getByText('Mock location')).toBeOnTheScreen();
});

test('records that a place was picked without a fix', async () => {
  const phone = await openLocationSheet();
  await settleApp(FIX_TIMEOUT_MS);

  await pressElement(/^Quayside Market/, 'radio');
  await pressElement('Use this site');

  expect(getDraftValue(phone)).toMatchObject({
    lat: PLACE.lat,
    captureSource: 'place',
  });
  expect(screen.getByText('No GPS')).toBeOnTheScreen();
});

test('stores no place for a field that offers none', async () => {
  const phone = await openLocationSheet({ field: { offersPlaces: false } });
  emitFix(phone);

  await pressElement('Use this location');

  expect(getDraftValue(phone)).not.toHaveProperty('placeId');
});

test('asks for precise location when only an approximate one is permitted', async () => {
  await openLocationSheet({ permission: 'approximate' });

  expect(screen.getByText(/Turn on precise location/)).toBeOnTheScreen();
});

test('opens the location settings when the service is disabled', async () => {
  const { geolocation } = (await openLocationSheet()).device;
  act(() => geolocation.emitServiceDisabled());

  await pressElement('Turn on location');

  expect(geolocation.openServiceSettings).toHaveBeenCalledTimes(1);
});

test('stops the GPS when the sheet closes', async () => {
  const { geolocation } = (await openLocationSheet()).device;
  expect(geolocation.countWatchers()).toBe(1);

  await pressElement('Close');

  expect(geolocation.countWatchers()).toBe(0);
});

test('stops the GPS in the background', async () => {
  const { geolocation } = (await openLocationSheet()).device;

  await emitAppState('background');

  expect(geolocation.countWatchers()).toBe(0);
});

test('shows the coordinates in a build without a map key', async () => {
  const phone = await openLocationSheet();
  phone.device.map.isAvailable = false;
  emitFix(phone);

  await pressElement('Use this location');

  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByText('51.45021, -2.59785')).toBeOnTheScreen();
});

test('searches for a fix again after a return from the background', async () => {
  await openLocationSheet();
  await emitAppState('background');
  await settleApp(FIX_TIMEOUT_MS);

  await emitAppState('active');

  expect(screen.getByText('Locating…')).toBeOnTheScreen();
});

test('reports no refusal when a one-time permission has expired', async () => {
  const phone = await openLocationSheet();
  await pressElement('Close');
  phone.device.permissions.statuses.location = 'undetermined';

  await emitAppState('active');

  expect(screen.queryByText(/^Allow location in settings/)).toBeNull();
});

test('keeps reporting a refusal that the system calls undetermined', async () => {
  const phone = await openLocationSheet({ permission: 'denied' });
  phone.device.permissions.statuses.location = 'undetermined';

  await emitAppState('active');

  expect(screen.getByText(/^Allow location in settings/)).toBeOnTheScreen();
});
