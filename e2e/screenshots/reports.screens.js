import ReportsPage from '../pages/ReportsPage';
import { test } from './fixtures';
import { LONG_NAME, pauseRequests, withdrawManagerRights } from './states';

const DEMO_REPORT_COUNT = 3;
const UNAVAILABLE_STATES = [
  { status: 'running' },
  { status: 'failed', errorCode: 'report_failed', isScheduled: true },
  {
    status: 'failed',
    errorCode: 'report_erased',
    templateName: LONG_NAME,
  },
];

test('reports and their editors', async ({
  phone,
  signInAs,
  captureScreen,
}) => {
  const reports = await ReportsPage.open(await signInAs('Managers'));
  await reports.waitUntilReady(DEMO_REPORT_COUNT);
  await captureScreen('reports');
  await reports.getRow('Excel').click();
  await captureScreen('reports-details');
  await reports.closeSheet();

  await reports.openTab('Automatic');
  await captureScreen('reports-schedules');
  await reports.getRow('Monthly').click();
  await captureScreen('reports-schedule-editor');
  await reports.goBack();

  await reports.openTab('Layouts');
  await captureScreen('reports-layouts');
  await reports.getRow('Head office summary').click();
  await reports.getInput('Layout name').waitFor();
  await captureScreen('reports-layout-editor');
  await reports.goBack();

  await reports.openTab('Files');
  await reports.getButton('New report').click();
  await captureScreen('reports-request');
  await phone.goOffline();
  await reports.getButton('Create report').click();
  await captureScreen('reports-request-offline');
});

test('reports that are not ready', async ({
  phone,
  signInAs,
  captureScreen,
}) => {
  await phone.page.route('**/reports', async route => {
    const response = await route.fetch();
    const items = (await response.json()).items.map((report, index) => ({
      ...report,
      ...UNAVAILABLE_STATES[index],
      fileUrl: null,
    }));
    await route.fulfill({ response, json: { items, nextCursor: null } });
  });
  const reports = await ReportsPage.open(await signInAs('Managers'));
  await reports.getText('Failed').waitFor();
  await captureScreen('reports-states');
  await reports.getRow('Failed').click();
  await captureScreen('reports-failed');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('reports without content', async ({ phone, tenant, captureScreen }) => {
  const home = await phone.signIn(tenant.manager);
  await home.waitUntilSynced();
  await phone.updateSimulation({ isServerUnreachable: true });
  const reports = await ReportsPage.open(home);
  await captureScreen('reports-error');

  await phone.updateSimulation({ isServerUnreachable: false });
  await reports.goBack();
  await ReportsPage.open(home);
  await captureScreen('reports-empty');
  await reports.openTab('Automatic');
  await captureScreen('reports-schedules-empty');
  await reports.openTab('Layouts');
  await captureScreen('reports-layouts-empty');
});

test('reports offline, loading and saving', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  await tenant.publishTemplate({ name: LONG_NAME });
  const home = await phone.signIn(tenant.manager);
  await home.waitUntilSynced();
  await phone.goOffline();
  const reports = await ReportsPage.open(home);
  await captureScreen('reports-offline');

  const resumeLoading = await pauseRequests(phone, '**/reports');
  await phone.goOnline();
  await captureScreen('reports-loading');

  resumeLoading();
  await reports.getButton('New report').click();
  await reports.getText('No records').waitFor();
  const resumeSaving = await pauseRequests(phone, '**/reports');
  await reports.getButton('Create report').click();
  await captureScreen('reports-saving');

  resumeSaving();
  await reports.getRow('PDF').first().waitFor();
  await captureScreen('reports-requested');
});

test('reports without permission', async ({ phone, tenant, captureScreen }) => {
  await ReportsPage.open(await phone.signIn(tenant.manager));
  await withdrawManagerRights({ phone, tenant });
  await captureScreen('reports-no-permission');
});
