import RecordsPage from '../pages/RecordsPage';
import SearchPage from '../pages/SearchPage';
import { requestApi } from '../support/api';
import { test } from './fixtures';
import { LONG_NAME, pauseRequests } from './states';

const TEMPLATE_NAMES = { retail: 'Store visit', lifts: 'Lift service' };
const SEARCH_QUERIES = { retail: 'market low', lifts: 'house door' };

const openRecords = async (home, brand) => {
  const records = await RecordsPage.open(home);
  await records.chooseFilter('Form', TEMPLATE_NAMES[brand]);
  return records;
};

test('records views', async ({ brand, signInAs, captureScreen }) => {
  const records = await openRecords(await signInAs('Managers'), brand);
  await captureScreen('records-list');

  await records.openView('Map');
  await records.getPins().first().waitFor();
  await captureScreen('records-map');
  await records.getPins().last().click();
  await captureScreen('records-map-card');

  await records.openView('Table');
  await captureScreen('records-table');
  await records.scrollBy(530, 0);
  await records.scrollBy(0, 300);
  await captureScreen('records-table-scrolled');

  await records.openView('Calendar');
  await captureScreen('records-calendar');
  await records.openFilter('Dates');
  await captureScreen('records-dates');
});

test('records offline and error', async ({
  brand,
  phone,
  signInAs,
  captureScreen,
}) => {
  const home = await signInAs('Field users');
  await phone.updateSimulation({ isServerUnreachable: true });
  const records = await openRecords(home, brand);
  await captureScreen('records-error');

  await phone.goOffline();
  await captureScreen('records-offline');
  await records.chooseFilter('Status', 'Not sent');
  await records.openView('Table');
  await captureScreen('records-no-matches');
});

test('records loading, empty and deleted', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  await tenant.publishTemplate({ name: 'Delivery check' });
  const template = await tenant.publishTemplate({ name: LONG_NAME });
  await tenant.createSubmission(tenant.fieldUser, template, {
    store: LONG_NAME,
  });
  const { id } = await tenant.createSubmission(tenant.admin, template, {
    store: 'Quayside Market',
  });
  await requestApi('DELETE', `/submissions/${id}`, {
    token: tenant.admin.token,
  });
  const resumeRequests = await pauseRequests(phone, '**/data-views/*');
  const records = await RecordsPage.open(await phone.signIn(tenant.manager));
  await captureScreen('records-loading');

  resumeRequests();
  await records.getText('No records yet').waitFor();
  await captureScreen('records-empty');

  await records.chooseFilter('Form', LONG_NAME);
  await captureScreen('records-deleted');
  await records.openView('Table');
  await captureScreen('records-table-deleted');
  await records.openView('Map');
  await captureScreen('records-map-empty');
});

test('records search', async ({ brand, phone, signInAs, captureScreen }) => {
  const search = await SearchPage.open(await signInAs('Managers'));
  await captureScreen('search');

  const resumeRequests = await pauseRequests(phone, '**/search?*');
  await search.enterQuery(SEARCH_QUERIES[brand]);
  await captureScreen('search-loading');

  resumeRequests();
  await search.getHighlights().first().waitFor();
  await captureScreen('search-results');

  await search.enterQuery('xylophone');
  await search.getText(/^Nothing matches/).waitFor();
  await captureScreen('search-no-matches');

  await phone.updateSimulation({ isServerUnreachable: true });
  await search.enterQuery('door');
  await search.getButton('Try again').waitFor();
  await captureScreen('search-error');

  await phone.goOffline();
  await captureScreen('search-offline');
});
