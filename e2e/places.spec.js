import PlacesPage from './pages/PlacesPage';
import { expect, test } from './support/fixtures';
import { createPlaces, listPlaces } from './support/places';

const CSV_LINES = [
  'Our stores',
  'NAME;Address;Latitude;Longitude',
  'Café Métro;9 Stokes Croft;51,46231;-2,58987',
  'Temple Gate;5 Temple Gate;51,44602;-2,58105',
];

const openPlaces = async ({ phone, tenant }) =>
  PlacesPage.open(await phone.signIn(tenant.admin));

test('adds a place at the current position', async ({ phone, tenant }) => {
  const places = await openPlaces({ phone, tenant });

  await places.startPlace('Harbour Kiosk');
  await places.getButton('Use my current position').click();
  await places.getText('Good accuracy').waitFor();
  await places.chooseInSheet('Use this location');
  await places.savePlace();

  await expect(places.getRow('Harbour Kiosk')).toContainText(
    '51.45021, -2.59785',
  );
});

test('moves a place to a pasted map link', async ({ phone, tenant }) => {
  const [place] = await createPlaces(tenant);
  const places = await openPlaces({ phone, tenant });

  await places.getRow(place.name).click();
  await places
    .getInput('Position')
    .fill('https://maps.apple.com/?ll=51.5,-2.6');
  await places.savePlace();

  await expect(places.getText('Site saved')).toBeVisible();
  expect(await listPlaces(tenant)).toContainEqual({
    ...place,
    lat: 51.5,
    lng: -2.6,
  });
});

test('refuses a duplicate place and keeps what was typed', async ({
  phone,
  tenant,
}) => {
  const [place] = await createPlaces(tenant);
  const places = await openPlaces({ phone, tenant });

  await places.startPlace(place.name);
  await places.getInput('Address').fill(place.address);
  await places.getInput('Position').fill('51.5, -2.6');
  await places.savePlace();

  await expect(places.getText(/already a site with this name/)).toBeVisible();
  await expect(places.getInput('Position')).toHaveValue('51.5, -2.6');
});

test('archives and restores a place', async ({ phone, tenant }) => {
  const [place] = await createPlaces(tenant);
  const places = await openPlaces({ phone, tenant });

  await places.archivePlace(place.name);
  expect(await listPlaces(tenant)).not.toContainEqual(place);
  await places.restorePlace(place.name);

  await expect(places.getRow(place.name)).toBeVisible();
  expect(await listPlaces(tenant)).toContainEqual(place);
});

test('imports a file, and finds nothing new in it the second time', async ({
  phone,
  tenant,
}) => {
  const places = await openPlaces({ phone, tenant });

  await places.openImport();
  await places.chooseCsvFile(CSV_LINES);
  await places.getButton('Import 2 rows').click();
  await places.getButton('Done').click();
  await expect(places.getRow('Café Métro')).toBeVisible();
  await places.openImport();
  await places.chooseCsvFile(CSV_LINES);

  await expect(places.getText(/There’s nothing to import/)).toBeVisible();
});

test('imports 50,000 rows and finds the last one', async ({
  phone,
  tenant,
}) => {
  test.slow();
  const lines = Array.from(
    { length: 50000 },
    (_, index) => `Store ${index},51.${index},-2.${index}`,
  );
  const places = await openPlaces({ phone, tenant });

  await places.openImport();
  await places.chooseCsvFile(['Name,Lat,Lng', ...lines]);
  await places.getButton('Import 50,000 rows').click();
  await places.getButton('Done').click({ timeout: 60000 });
  await places.getInput('Search sites').fill('49999');

  await expect(places.getRow('Store 49999')).toBeVisible();
});

test('names an invalid row and offers no import', async ({ phone, tenant }) => {
  const places = await openPlaces({ phone, tenant });

  await places.openImport();
  await places.chooseCsvFile([...CSV_LINES, 'Redland Corner;;514;-2,6']);

  await expect(places.getText('Row 5')).toBeVisible();
  await expect(places.getText(/“514” isn’t a latitude/)).toBeVisible();
  await expect(places.getRow(/^Import \d/)).toHaveCount(0);
});

test('says how to save a file that is not UTF-8', async ({ phone, tenant }) => {
  const places = await openPlaces({ phone, tenant });

  await places.openImport();
  await places.chooseCsvFile(CSV_LINES, 'latin1');

  await expect(places.getText(/save it as “CSV UTF-8”/)).toBeVisible();
});
