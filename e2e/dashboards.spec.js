import moment from 'moment';
import DashboardPage from './pages/DashboardPage';
import { requestApi } from './support/api';
import { expect, test } from './support/fixtures';

const FIELDS = [
  { id: 'share', type: 'number', label: 'Share of shelf', unit: '%' },
  {
    id: 'stock',
    type: 'singleChoice',
    label: 'Stock level',
    options: [
      { id: 'full', label: 'Full' },
      { id: 'low', label: 'Low' },
    ],
  },
];
const COUNT_WIDGET = { title: 'Visits', chart: 'number' };
const STOCK_WIDGET = {
  title: 'Stock',
  chart: 'pie',
  groupBy: 'option',
  groupFieldId: 'stock',
};
const DAILY_WIDGET = { title: 'Daily', chart: 'bar', groupBy: 'day' };

/** Signs a manager in to an organisation that has five submissions and `widgets`. */
const openDashboard = async ({ phone, tenant, widgets }) => {
  const template = await tenant.publishTemplate({ fields: FIELDS });
  for (const share of [10, 20, 30, 40, 50]) {
    await tenant.createSubmission(tenant.fieldUser, template, {
      share,
      stock: share > 20 ? 'full' : 'low',
    });
  }
  for (const widget of widgets) {
    await requestApi('POST', '/dashboards', {
      token: tenant.manager.token,
      body: { templateId: template.id, metric: 'count', ...widget },
    });
  }
  const dashboard = await DashboardPage.open(
    await phone.signIn(tenant.manager),
  );
  return { dashboard, template };
};

test('acceptance 6: Home has no Dashboards item without viewDashboards', async ({
  phone,
  tenant,
}) => {
  const home = await phone.signIn(tenant.fieldUser);

  await expect(home.getButton('Forms')).toBeVisible();
  await expect(home.getButton('Dashboards')).toHaveCount(0);
});

test('acceptance 8: a count goes from 5 to 6 within 60 s of a submission', async ({
  phone,
  tenant,
}) => {
  await phone.page.clock.install();
  await phone.page.reload();
  const { dashboard, template } = await openDashboard({
    phone,
    tenant,
    widgets: [COUNT_WIDGET],
  });
  await expect(dashboard.getButton('Visits 5')).toBeVisible();

  await tenant.createSubmission(tenant.fieldUser, template, { share: 60 });
  await phone.page.clock.fastForward(60000);

  await expect(dashboard.getButton('Visits 6')).toBeVisible();
});

test('shows cached values and their age after an offline restart', async ({
  phone,
  tenant,
}) => {
  const { dashboard } = await openDashboard({
    phone,
    tenant,
    widgets: [COUNT_WIDGET],
  });
  await expect(dashboard.getButton('Visits 5')).toBeVisible();
  await phone.goOffline();

  await DashboardPage.open(await phone.restartApp());

  await expect(dashboard.getButton('Visits 5')).toBeVisible();
  await expect(
    dashboard.getText(/^You’re offline. Last updated/),
  ).toBeVisible();
});

test('a manager previews and adds a widget', async ({ phone, tenant }) => {
  const { dashboard } = await openDashboard({ phone, tenant, widgets: [] });
  await dashboard.getButton('Add a widget').click();

  await dashboard.chooseRadio('Average');
  await dashboard.chooseOption('Average of', 'Share of shelf');
  await dashboard.getInput('Target').fill('25');
  await expect(dashboard.getPreview()).toContainText('30%');
  await dashboard.getButton('Add to dashboard').click();

  await expect(
    dashboard.getRow('Share of shelf (average) 30% Target met'),
  ).toBeVisible();
});

test('an added widget is scrolled into view', async ({ phone, tenant }) => {
  const widgets = Array(4).fill(DAILY_WIDGET);
  const { dashboard } = await openDashboard({ phone, tenant, widgets });
  await dashboard.getButton('Add a widget').click();

  await dashboard.getButton('Add to dashboard').click();

  await expect(dashboard.getRow('Store visit records 5')).toBeInViewport();
});

test('a manager edits a widget', async ({ phone, tenant }) => {
  const { dashboard } = await openDashboard({
    phone,
    tenant,
    widgets: [DAILY_WIDGET],
  });

  await dashboard.chooseChartAction('Daily', 'Edit widget');
  await dashboard.chooseOption('Split by', 'Person');
  await dashboard.getInput('Title').fill('People');
  await dashboard.getButton('Save').click();

  await expect(dashboard.getButton('Actions for People')).toBeVisible();
  await expect(dashboard.getText('Ana Silva: 5')).toBeVisible();
});

test('a manager deletes a widget', async ({ phone, tenant }) => {
  const { dashboard } = await openDashboard({
    phone,
    tenant,
    widgets: [DAILY_WIDGET],
  });

  await dashboard.chooseChartAction('Daily', 'Delete widget');
  await dashboard.chooseInSheet('Delete');

  await expect(dashboard.getText('No widgets yet')).toBeVisible();
});

test('a manager reorders widgets by dragging', async ({ phone, tenant }) => {
  const { dashboard } = await openDashboard({
    phone,
    tenant,
    widgets: [DAILY_WIDGET, STOCK_WIDGET],
  });
  await dashboard.chooseChartAction('Daily', 'Reorder widgets');

  await dashboard.dragWidgetOnto('Stock', 'Daily');
  await dashboard.getButton('Save').click();

  await expect(dashboard.getText('Order saved')).toBeVisible();
  const { items } = await requestApi('GET', '/dashboards', tenant.manager);
  expect(items.map(widget => widget.title)).toEqual(['Stock', 'Daily']);
});

test('tapping a slice or a column shows its value', async ({
  phone,
  tenant,
}) => {
  const { dashboard } = await openDashboard({
    phone,
    tenant,
    widgets: [STOCK_WIDGET, DAILY_WIDGET],
  });

  await dashboard.tapChart('Stock', { x: 0.1, y: 0.4 });
  await dashboard.tapChart('Daily', { x: 0.2, y: 0.5 });

  await expect(dashboard.getText('Low: 2')).toBeVisible();
  await expect(dashboard.getText(/: 0$/)).toBeVisible();
});

test('a chart can be read as a table', async ({ phone, tenant }) => {
  const { dashboard } = await openDashboard({
    phone,
    tenant,
    widgets: [STOCK_WIDGET],
  });

  await dashboard.chooseChartAction('Stock', 'Show as a table');

  await expect(dashboard.sheet.getByRole('listitem')).toHaveText([
    'Full3',
    'Low2',
  ]);
});

test('"View records" lists the submissions that a widget counts', async ({
  phone,
  tenant,
}) => {
  const { dashboard, template } = await openDashboard({
    phone,
    tenant,
    widgets: [COUNT_WIDGET],
  });
  const { id } = await tenant.createSubmission(tenant.admin, template, {
    share: 60,
  });
  await requestApi('DELETE', `/submissions/${id}`, tenant.admin);

  await dashboard.getRow(/^Visits /).click();
  await dashboard.chooseInSheet('View records');

  await expect(dashboard.getText('5 records')).toBeVisible();
  await expect(dashboard.getButton('Dates, 7 days')).toBeVisible();
});

test('a report from a widget’s records has its template and period', async ({
  phone,
  tenant,
}) => {
  await tenant.publishTemplate({ name: 'Delivery check' });
  const { dashboard, template } = await openDashboard({
    phone,
    tenant,
    widgets: [COUNT_WIDGET],
  });
  await dashboard.getButton('Visits 5').click();
  await dashboard.chooseInSheet('View records');

  await dashboard.getButton('New report').click();
  await dashboard.getButton('Create report').click();

  await expect(
    dashboard.getRow(/^Store visit.*(Waiting|Creating|Ready)/),
  ).toBeVisible();
  const {
    items: [report],
  } = await requestApi('GET', '/reports', tenant.manager);
  expect(report.templateId).toBe(template.id);
  expect(moment(report.to).diff(report.from, 'days')).toBe(6);
});
