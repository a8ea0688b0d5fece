import RecordsPage from './pages/RecordsPage';
import { requestApi, STORE_VISIT_FIELDS } from './support/api';
import { expect, test } from './support/fixtures';

const FIELDS = [
  ...STORE_VISIT_FIELDS,
  { id: 'location', type: 'location', label: 'Location' },
];
const BRISTOL = { lat: 51.45, lng: -2.59 };
const BATH = { lat: 51.38, lng: -2.36 };
const GLASGOW = { lat: 55.86, lng: -4.25 };

/** Three submissions by the field user, and one that the admin created and deleted. */
const createVisits = async tenant => {
  const template = await tenant.publishTemplate({ fields: FIELDS });
  for (const values of [
    { store: 'Store A', share: 9, location: BRISTOL },
    { store: 'Store B', share: 70, location: BRISTOL },
    { store: 'Store C', share: 10, location: BATH },
  ]) {
    await tenant.createSubmission(tenant.fieldUser, template, values);
  }
  const { id } = await tenant.createSubmission(tenant.admin, template, {
    store: 'Store D',
    location: GLASGOW,
  });
  await requestApi('DELETE', `/submissions/${id}`, {
    token: tenant.admin.token,
  });
};

const expectStores = (records, suffixes) =>
  expect(records.getRow(/^Store [A-Z]\b/)).toContainText(
    suffixes.map(suffix => `Store ${suffix}`),
  );

test('applies the status filter to all four views and flags a deleted record', async ({
  phone,
  tenant,
}) => {
  await createVisits(tenant);
  const records = await RecordsPage.open(await phone.signIn(tenant.manager));

  await records.chooseFilter('Status', 'Deleted');

  for (const view of ['List', 'Table', 'Calendar']) {
    await records.openView(view);
    await expect(records.getRow(/^Store [A-Z]\b/)).toHaveText([
      /Store D.*Deleted/,
    ]);
  }
  await records.openView('Map');
  await expect(records.getPins()).toHaveAccessibleName('1 record');
});

test('zooms into a cluster and lists the records of one site', async ({
  phone,
  tenant,
}) => {
  await createVisits(tenant);
  const records = await RecordsPage.open(await phone.signIn(tenant.manager));
  await records.openView('Map');

  await records.getPins('3 records').click();
  await records.getPins('2 records').click();
  await expectStores(records, ['B']);
  await records.getButton('See all').click();

  await expectStores(records, ['B', 'A']);
  await expect(records.getText('2 records')).toBeVisible();
});

test('sorts the table over records that are not loaded, and pages to the last', async ({
  phone,
  tenant,
}) => {
  const template = await tenant.publishTemplate();
  for (let share = 0; share <= 100; share += 1) {
    await tenant.createSubmission(tenant.fieldUser, template, {
      store: `Store ${share}.`,
      share,
    });
  }
  const records = await RecordsPage.open(await phone.signIn(tenant.manager));
  await records.openView('Table');

  await records.getButton('Sort by Share of shelf').click();
  await expect(records.getRow('Store 0.')).toBeInViewport();

  await expect(async () => {
    await records.scrollBy(0, 3000);
    expect(await records.getRow('Store 100.').count()).toBe(1);
  }).toPass();
  await expect(
    records.getButton('Share of shelf, sorted ascending'),
  ).toBeInViewport();
});

test('shows own synced and queued records in all four views offline', async ({
  phone,
  tenant,
}) => {
  await createVisits(tenant);
  const home = await phone.signIn(tenant.fieldUser);
  await home.waitUntilSynced();
  await phone.goOffline();
  const form = await home.startForm('Store visit');
  await form.getInput('Store').fill('Store E');
  await form.getButton('Submit').click();
  await form.getRow('Store E').waitFor();

  const records = await RecordsPage.open(await phone.restartApp());

  await expect(records.getText(/only your own records/)).toBeVisible();
  await expectStores(records, ['E', 'C', 'B', 'A']);
  await records.openView('Table');
  await records.getButton('Sort by Share of shelf').click();
  await expectStores(records, ['A', 'C', 'B', 'E']);
  await records.openView('Map');
  await records.getPins('1 record').click();
  await expectStores(records, ['C']);
  await records.openView('Calendar');
  await expect(records.getSelectedDay()).toHaveAccessibleName(/4 records$/);
});
