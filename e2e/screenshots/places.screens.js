import PlacesPage from '../pages/PlacesPage';
import { openLocationForm } from '../support/places';
import { test } from './fixtures';

const HEADER_LINE = 'Name,Address,Latitude,Longitude,Region';
const VALID_LINES = [
  HEADER_LINE,
  '"Cribbs Causeway Shopping Centre, Lower Level East Food Court",Merlin Road,51.52531,-2.59602,North',
  'Quayside Market,14 Harbour Way,51.45036,-2.59764,Centre',
  'Station Road,90 Station Road,51.44968,-2.58062,Centre',
];

test('location field', async ({ phone, tenant, captureScreen }) => {
  const form = await openLocationForm({ phone, tenant });
  await phone.updateSimulation({ locationPermission: 'denied' });
  await form.getButton('Add location').click();
  await form.pressSubmit();
  await captureScreen('location-denied');

  await phone.updateSimulation({
    locationPermission: 'approximate',
    isGpsDisabled: true,
  });
  await form.getButton('Add location').click();
  await captureScreen('location-service-disabled');

  await form.getButton('Turn on location').click();
  await form.getButton('Use anyway').waitFor();
  await captureScreen('location-approximate');

  await form.getButton('Open settings').click();
  await form.getText('± 8 m').waitFor();
  await captureScreen('location-sheet');

  await form.chooseInSheet('Use this location');
  await captureScreen('location-answered');

  const submissions = await form.submitForm();
  await submissions.openTab('Synced');
  await submissions.getSyncedRow('Quayside Market').click();
  await captureScreen('location-submission-detail');
});

test('location without a good signal', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  test.slow();
  const form = await openLocationForm({ phone, tenant });
  await phone.updateSimulation({ gpsSignal: 'none' });
  await form.getButton('Add location').click();
  await captureScreen('location-searching');

  await form.sheet
    .getByRole('radio', { name: 'Station Road' })
    .click({ timeout: 30000 });
  await captureScreen('location-no-fix');

  await phone.updateSimulation({ gpsSignal: 'weak' });
  await form.getText('± 55 m').waitFor();
  await captureScreen('location-inaccurate');

  await phone.updateSimulation({ isGpsMocked: true });
  await form.sheet.getByRole('alert').waitFor();
  await form.chooseInSheet('Use anyway');
  await captureScreen('location-mocked');
});

test('places list and editor', async ({ phone, signInAs, captureScreen }) => {
  const places = await PlacesPage.open(await signInAs('Admins'));
  await captureScreen('places');

  await places.getRow(/Bedminster Parade|Albion House/).click();
  await captureScreen('place-editor');
  await places.goBack();

  await places.openImport();
  await places.chooseCsvFile(VALID_LINES);
  await places.getText('Preview').waitFor();
  await captureScreen('place-import-preview');
  await places.goBack();

  await phone.goOffline();
  await places.startPlace('');
  await places.getInput('Position').fill('https://maps.app.goo.gl/a1B2c3');
  await places.savePlace();
  await captureScreen('place-editor-errors');
});

test('places import', async ({ phone, tenant, captureScreen }) => {
  const places = await PlacesPage.open(await phone.signIn(tenant.admin));
  await captureScreen('places-empty');

  await places.openImport();
  await captureScreen('place-import');

  await places.chooseCsvFile(['Name,Town', 'Quayside Market,Bristol']);
  await captureScreen('place-import-missing-columns');

  await places.chooseCsvFile([
    ...VALID_LINES,
    ',1 High Street,514,-2.6',
    VALID_LINES[2],
  ]);
  await captureScreen('place-import-errors');

  await places.chooseCsvFile(VALID_LINES);
  await places.getButton('Import 3 rows').click();
  await places.getButton('Done').waitFor();
  await captureScreen('place-import-done');
});
