import DashboardPage from '../pages/DashboardPage';
import { test } from './fixtures';
import { LONG_NAME, pauseRequests, withdrawManagerRights } from './states';

const CHART_TITLES = { retail: 'Visits by day', lifts: 'Services by day' };

test('dashboard charts', async ({ phone, signInAs, captureScreen }) => {
  const dashboard = await DashboardPage.open(await signInAs('Managers'));
  await dashboard.getText('Updated just now').waitFor();
  await captureScreen('dashboard');

  await dashboard.chooseRadio('30 days');
  await dashboard.getText('Updated just now').waitFor();
  for (const [index, distance] of [150, 420, 2000].entries()) {
    await dashboard.scrollBy(distance);
    await captureScreen(`dashboard-30-days-${index + 1}`);
  }

  await dashboard.scrollBy(-3000);
  await phone.goOffline();
  await captureScreen('dashboard-offline');
});

test('dashboard editing', async ({ brand, signInAs, captureScreen }) => {
  const title = CHART_TITLES[brand];
  const dashboard = await DashboardPage.open(await signInAs('Managers'));
  await dashboard.getButton(`Actions for ${title}`).click();
  await captureScreen('dashboard-actions');

  await dashboard.chooseInSheet('Show as a table');
  await captureScreen('dashboard-table');
  await dashboard.closeSheet();

  await dashboard.chooseChartAction(title, 'Reorder widgets');
  await captureScreen('widget-order');
  await dashboard.goBack();

  await dashboard.chooseChartAction(title, 'Edit widget');
  await captureScreen('widget-editor');

  await dashboard.getInput('Target').fill('3');
  await dashboard.scrollBy(2000);
  await captureScreen('widget-editor-target');
});

test('dashboard without values', async ({ phone, tenant, captureScreen }) => {
  const home = await phone.signIn(tenant.manager);
  await home.waitUntilSynced();
  await phone.updateSimulation({ isServerUnreachable: true });
  const dashboard = await DashboardPage.open(home);
  await captureScreen('dashboard-error');

  await phone.updateSimulation({ isServerUnreachable: false });
  await dashboard.getButton('Try again').click();
  await captureScreen('dashboard-empty');

  await dashboard.getButton('Add a widget').click();
  await captureScreen('widget-editor-no-forms');
});

test('dashboard loading, saving and without permission', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  const template = await tenant.publishTemplate({ name: LONG_NAME });
  await tenant.createSubmission(tenant.fieldUser, template, {
    store: 'Quayside',
  });
  const home = await phone.signIn(tenant.manager);
  await home.waitUntilSynced();
  const resumeLoading = await pauseRequests(phone, '**/dashboards/values?*');
  const dashboard = await DashboardPage.open(home);
  await captureScreen('dashboard-loading');

  resumeLoading();
  await dashboard.getText('No widgets yet').waitFor();
  await dashboard.getButton('Add a widget').click();
  await dashboard.chooseRadio('Bar');
  const resumeSaving = await pauseRequests(phone, '**/dashboards');
  await dashboard.getButton('Add to dashboard').click();
  await captureScreen('widget-saving');

  resumeSaving();
  await dashboard.getRow('Actions for').waitFor();
  await captureScreen('widget-saved');

  await withdrawManagerRights({ phone, tenant });
  await captureScreen('dashboard-no-permission');
});
