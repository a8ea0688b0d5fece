import PlacesPage from '../pages/PlacesPage';
import { test } from './fixtures';
import { LONG_NAME, pauseRequests, withdrawManagerRights } from './states';

const HEADER_LINE = 'Name,Address,Latitude,Longitude,Region';
const VALID_LINES = [
  HEADER_LINE,
  '"Cribbs Causeway Shopping Centre, Lower Level East Food Court",Merlin Road,51.52531,-2.59602,North',
  'Quayside Market,14 Harbour Way,51.45036,-2.59764,Centre',
  'Station Road,90 Station Road,51.44968,-2.58062,Centre',
];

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

test('places saving, archived and without permission', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  const home = await phone.signIn(tenant.manager);
  const places = new PlacesPage(phone.page);
  await home.openMenuItem('Tasks');
  await home.getButton('Sites').click();
  await places.startPlace(LONG_NAME);
  await places.getInput('Position').fill('51.45036, -2.59764');
  const resumeRequests = await pauseRequests(phone, '**/places');
  await places.savePlace();
  await captureScreen('place-saving');

  resumeRequests();
  await places.getRow(LONG_NAME).waitFor();
  await captureScreen('place-saved');

  await places.archivePlace(LONG_NAME);
  await phone.page.getByRole('tab', { name: 'Archived' }).click();
  await captureScreen('places-archived');

  await withdrawManagerRights({ phone, tenant });
  await captureScreen('places-no-permission');
});
