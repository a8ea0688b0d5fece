import ReportsPage from './pages/ReportsPage';
import { requestApi } from './support/api';
import { expect, test } from './support/fixtures';

const STORES = ['Quayside', 'Clifton', 'Redland', 'Horfield', 'Southville'];

test('acceptance 7: a PDF for the current month lists the five submissions', async ({
  phone,
  tenant,
}) => {
  const template = await tenant.publishTemplate();
  for (const store of STORES) {
    await tenant.createSubmission(tenant.fieldUser, template, { store });
  }
  const reports = await ReportsPage.open(await phone.signIn(tenant.manager));

  await reports.getButton('New report').click();
  await reports.chooseRadio('This month');
  await reports.getButton('Create report').click();
  await expect(reports.getText(/^(Waiting|Creating)$/)).toBeVisible();
  await reports.waitUntilReady();
  const file = await reports.shareFile('Share Store visit');

  // Each submission has a bookmark, whose title is not compressed.
  expect(file.content.match(/(?<=\/Title \(\d\. )\w+/g)).toEqual(STORES);
});

test('opens a report from its notification', async ({ phone, tenant }) => {
  const template = await tenant.publishTemplate();
  const reports = await ReportsPage.open(await phone.signIn(tenant.manager));
  await requestApi('POST', '/reports', {
    token: tenant.manager.token,
    body: {
      templateId: template.id,
      format: 'xlsx',
      from: '2025-03-01',
      to: '2025-03-31',
    },
  });
  await reports.waitUntilReady();
  await reports.goBack();

  await reports.getButton('Notifications, 1 unread').click();
  await reports.getRow('report is ready').first().click();
  const file = await reports.shareFile('Open');

  expect(file.name).toBe('Store visit 2025-03-01 to 2025-03-31.xlsx');
});

test('saves a layout and uses it in a schedule', async ({ phone, tenant }) => {
  await tenant.publishTemplate();
  const reports = await ReportsPage.open(await phone.signIn(tenant.manager));

  await reports.openTab('Layouts');
  await reports.getButton('New layout').click();
  await reports.getInput('Layout name').fill('Stock return');
  await reports.getButton('Untick all').click();
  await reports.toggleColumn('Store');
  await reports.renameColumn('Share of shelf', 'Facing');
  await reports.getButton('Save').click();
  await reports.openTab('Automatic');
  await reports.getButton('New automatic report').click();
  await reports.chooseRadio('Monthly');
  await reports.chooseOption('Layout', 'Stock return');
  await reports.getButton('Save').click();

  await expect(reports.getText('Monthly · PDF')).toBeVisible();
  const [layout] = (await requestApi('GET', '/report-layouts', tenant.manager))
    .items;
  const [schedule] = (
    await requestApi('GET', '/report-schedules', tenant.manager)
  ).items;
  expect(layout.columns).toEqual([
    { key: 'store', label: '' },
    { key: 'share', label: 'Facing' },
  ]);
  expect(schedule.layoutId).toBe(layout.id);
});

test('pauses a schedule', async ({ phone, tenant }) => {
  const template = await tenant.publishTemplate();
  await requestApi('POST', '/report-schedules', {
    token: tenant.manager.token,
    body: { templateId: template.id, format: 'pdf', frequency: 'daily' },
  });
  const reports = await ReportsPage.open(await phone.signIn(tenant.manager));

  await reports.openTab('Automatic');
  await reports.getRow('Store visit').click();
  await phone.page.getByRole('switch').click();
  await reports.getButton('Save').click();

  await expect(reports.getText('Paused')).toBeVisible();
});

test('a field user shares the PDF of an own submission', async ({
  phone,
  tenant,
}) => {
  const template = await tenant.publishTemplate();
  await tenant.createSubmission(tenant.fieldUser, template, {
    store: 'Quayside',
  });
  const home = await phone.signIn(tenant.fieldUser);

  await home.getRow('Quayside').click();
  const file = await new ReportsPage(phone.page).shareFile('Share PDF');

  expect(file.name).toMatch(/^Quayside [\d-]+\.pdf$/);
  expect(file.content).toContain('/Title (Quayside)');
});
