import CalendarPage from '../pages/CalendarPage';
import { requestApi } from '../support/api';
import { createPlaces } from '../support/places';
import { createTask } from '../support/tasks';
import { test } from './fixtures';
import { LONG_NAME, pauseRequests } from './states';

const MENU_LABELS = {
  retail: { tasks: 'Tasks', calendar: 'Calendar' },
  lifts: { tasks: 'Jobs', calendar: 'Rota' },
};
const OPEN_TASK = /, (Planned|Overdue), /;

test('tasks of a field user', async ({
  brand,
  phone,
  signInAs,
  captureScreen,
}) => {
  const home = await signInAs('Field users');
  await captureScreen('tasks-home');

  await home.openMenuItem(MENU_LABELS[brand].tasks);
  await captureScreen('tasks-list');

  await home
    .getRow(/\d – \d/)
    .nth(1)
    .click();
  await captureScreen('tasks-detail');
  await home.goBack();

  await phone.goOffline();
  await home
    .getRow(/^Deliver .* Overdue/)
    .first()
    .click();
  await home.getButton('Mark done').click();
  await home.goBack();
  await phone.page.getByRole('tab', { name: 'Done' }).click();
  await captureScreen('tasks-done-offline');
});

test('tasks in a manager’s planner', async ({
  brand,
  phone,
  signInAs,
  captureScreen,
}) => {
  const home = await signInAs('Managers');
  const calendar = new CalendarPage(phone.page);
  await home.openMenuItem(MENU_LABELS[brand].tasks);
  await captureScreen('tasks-team');
  await home.goBack();

  await home.openMenuItem(MENU_LABELS[brand].calendar);
  const editor = await (await calendar.openTask(OPEN_TASK)).duplicateTask();
  await captureScreen('tasks-editor');

  await editor.chooseOption('Repeat', 'On chosen weekdays');
  await editor.getRow(/^Repeat until, /).scrollIntoViewIfNeeded();
  await captureScreen('tasks-editor-repeat');
});

test('tasks in the calendar', async ({
  brand,
  phone,
  signInAs,
  captureScreen,
}) => {
  const home = await signInAs('Managers');
  const calendar = new CalendarPage(phone.page);
  await home.openMenuItem(MENU_LABELS[brand].calendar);

  for (const view of ['Day', 'Week', 'Month', 'Team']) {
    await calendar.openView(view);
    await captureScreen(`calendar-${view.toLowerCase()}`);
  }

  await calendar
    .getRow(/^(Ana|Kofi) .* tasks, /)
    .first()
    .click();
  await captureScreen('calendar-team-day');
  await calendar.closeSheet();

  await calendar.getButton('Filter by person').click();
  await calendar.sheet.getByRole('checkbox', { name: /Ana|Kofi/ }).click();
  await captureScreen('calendar-filter');
  await calendar.chooseInSheet('Done');
  await calendar.openView('Week');
  await captureScreen('calendar-week-person');

  // The block is never released, so the shared demo data does not change.
  await calendar.openView('Day');
  await calendar.dragBlock(OPEN_TASK, { y: 90 });
  await captureScreen('calendar-drag');
});

test('tasks when empty or unavailable', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  const home = await phone.signIn(tenant.manager);
  await home.openMenuItem('Tasks');
  await captureScreen('tasks-empty');
  await home.goBack();

  await pauseRequests(phone, '**/tasks?*startsBefore*');
  await home.openMenuItem('Calendar');
  await captureScreen('calendar-loading');

  await phone.updateSimulation({ isServerUnreachable: true });
  await new CalendarPage(phone.page).openView('Month');
  await captureScreen('calendar-error');

  await phone.goOffline();
  await captureScreen('calendar-offline');
});

test('tasks with a long title, saving, deleted and loading', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  const [place] = await createPlaces(tenant);
  const template = await tenant.publishTemplate({ name: LONG_NAME });
  const { id } = await createTask(tenant, {
    title: LONG_NAME,
    notes: 'Ask for the duty manager at the goods entrance.',
    placeId: place.id,
    templateId: template.id,
  });
  const home = await phone.signIn(tenant.manager);
  await home.openMenuItem('Tasks');
  await home.getRow(LONG_NAME).waitFor();
  await captureScreen('tasks-long-title');

  await home.getRow(LONG_NAME).click();
  await home.getButton('Edit').waitFor();
  await captureScreen('tasks-detail-planner');

  await home.getButton('Edit').click();
  await home.getInput('Notes').fill('Use the main entrance.');
  const resumeRequests = await pauseRequests(phone, `**/tasks/${id}`);
  await home.getButton('Save').click();
  await captureScreen('tasks-saving');

  resumeRequests();
  await home.getText('Changes saved').waitFor();
  await captureScreen('tasks-saved');
  await home.goBack();

  // The requests stay pending, so the list keeps the deleted task.
  await pauseRequests(phone, '**/tasks?*');
  await requestApi('DELETE', `/tasks/${id}`, tenant.manager);
  await home.getRow(LONG_NAME).click();
  await home.getButton('Close').waitFor();
  await captureScreen('tasks-deleted');
  await home.goBack();

  await phone.page.getByRole('tab', { name: 'Cancelled' }).click();
  await captureScreen('tasks-loading');
});
