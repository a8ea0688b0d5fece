import CalendarPage from '../pages/CalendarPage';
import { test } from './fixtures';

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
  await editor.getRow(/^Site, /).scrollIntoViewIfNeeded();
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

  for (const view of ['Month', 'Week', 'Day']) {
    await calendar.openView(view);
    await captureScreen(`calendar-${view.toLowerCase()}`);
  }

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

  await phone.page.route('**/tasks?*', route => route.abort());
  await home.openMenuItem('Calendar');
  await captureScreen('calendar-error');

  await phone.goOffline();
  await captureScreen('calendar-offline');
});
