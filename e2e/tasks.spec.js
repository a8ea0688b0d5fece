import moment from 'moment';
import CalendarPage from './pages/CalendarPage';
import TaskDetailPage from './pages/TaskDetailPage';
import { requestApi } from './support/api';
import { expect, test } from './support/fixtures';
import {
  buildUtcPeriod,
  createTask,
  listTasks,
  UTC_CONTEXT,
} from './support/tasks';

const TITLE = 'Promotion audit';
const HOUR_HEIGHT = 72;
const DAY_WIDTH = 47;

const getBanner = (phone, text) =>
  phone.page
    .getByRole('region', { name: 'System notifications' })
    .getByRole('button', { name: text });

const openManagerCalendar = async ({ openPhone, tenant }) => {
  const phone = await openPhone(UTC_CONTEXT);
  await (await phone.signIn(tenant.manager)).openMenuItem('Calendar');
  return new CalendarPage(phone.page);
};

const signInAssignee = async ({ openPhone, tenant }) => {
  const phone = await openPhone(UTC_CONTEXT);
  await (await phone.signIn(tenant.fieldUser)).waitUntilSynced();
  return phone;
};

/** The manager assigns a task with a form, and the assignee opens it from the notification. */
const assignAndOpenTask = async fixtures => {
  await fixtures.tenant.publishTemplate();
  const phone = await signInAssignee(fixtures);
  const calendar = await openManagerCalendar(fixtures);

  const editor = await calendar.startNewTask();
  await editor.getInput('Title').fill(TITLE);
  await editor.assignUser('Ana Silva');
  await editor.pickDateOrTime('Start date', moment.utc().format('YYYY-MM-DD'));
  await editor.chooseOption('Form', 'Store visit');
  await editor.getButton('Create task').click();

  await getBanner(phone, 'New task').click();
  const detail = new TaskDetailPage(phone.page);
  await expect(detail.getText('Assigned to')).toBeVisible();
  return { phone, calendar, detail };
};

test('acceptance 5: submitting a task’s form shows it done in the manager’s calendar', async ({
  openPhone,
  tenant,
}) => {
  const { calendar, detail } = await assignAndOpenTask({ openPhone, tenant });

  const form = await detail.startForm();
  await expect(calendar.getBlock(`${TITLE}, In progress`)).toBeVisible();
  await form.fillAnswers({ Store: 'Quayside Market' });
  await form.submitForm();

  const doneTask = await calendar.openTask(`${TITLE}, Done`);
  await doneTask.getButton('Open record').click();
  await expect(calendar.page.getByTestId('answer-store')).toContainText(
    'Quayside Market',
  );
});

test('acceptance 5: the task completes when the assignee is offline between Start and submit', async ({
  openPhone,
  tenant,
}) => {
  const { phone, calendar, detail } = await assignAndOpenTask({
    openPhone,
    tenant,
  });
  await phone.goOffline();
  const form = await detail.startForm();
  await form.fillAnswers({ Store: 'Quayside Market' });
  const submissions = await form.submitForm();
  await submissions.goBack();
  await submissions.getButton('Calendar').click();
  await new CalendarPage(phone.page).getBlock(TITLE).click();
  await expect(detail.getText('Done, waiting to sync')).toBeVisible();

  await phone.goOnline();

  await expect(detail.getText('Done')).toBeVisible();
  await expect(calendar.getBlock(`${TITLE}, Done`)).toBeVisible();
});

test('a task’s record shows the distance from its site to a real fix', async ({
  openPhone,
  tenant,
}) => {
  const template = await tenant.publishTemplate({
    fields: [{ id: 'location', type: 'location', label: 'Location' }],
  });
  const place = await requestApi('POST', '/places', {
    token: tenant.manager.token,
    body: { name: 'Station Road', lat: 51.44968, lng: -2.58062 },
  });
  await createTask(tenant, { templateId: template.id, placeId: place.id });
  const phone = await signInAssignee({ openPhone, tenant });

  const form = await new TaskDetailPage(phone.page).startForm();
  await form.getButton('Add location').click();
  await form.chooseInSheet('Use this location');
  const detail = await (
    await form.submitForm()
  ).openSubmission(/^Station Road.*Synced$/);

  await expect(detail.getText(/^1\.2\skm from the site/).first()).toBeVisible();
});

test('a drag reschedules to a quarter hour, notifies the assignee and can be undone', async ({
  openPhone,
  tenant,
}) => {
  await createTask(tenant);
  const phone = await signInAssignee({ openPhone, tenant });
  const calendar = await openManagerCalendar({ openPhone, tenant });

  await calendar.dragBlock(TITLE, { y: 1.3 * HOUR_HEIGHT });
  await expect(calendar.getDragLabel()).toHaveText('Move to 10:15 – 11:15');
  await calendar.releaseBlock();

  await expect(getBanner(phone, /Moved to .*10:15/)).toBeVisible();
  expect(await listTasks(tenant)).toMatchObject([
    buildUtcPeriod('10:15', '11:15'),
  ]);

  await calendar.getButton('Undo').click();
  await expect
    .poll(() => listTasks(tenant))
    .toMatchObject([buildUtcPeriod('09:00', '10:00')]);
});

test('a drag in the week view moves a task to another day', async ({
  openPhone,
  tenant,
}) => {
  await createTask(
    tenant,
    buildUtcPeriod('09:00', '10:00', moment.utc().isoWeekday(1)),
  );
  const calendar = await openManagerCalendar({ openPhone, tenant });
  await calendar.openView('Week');

  await calendar.dragBlock(TITLE, { x: 2 * DAY_WIDTH });
  await calendar.releaseBlock();

  await expect
    .poll(() => listTasks(tenant))
    .toMatchObject([
      buildUtcPeriod('09:00', '10:00', moment.utc().isoWeekday(3)),
    ]);
  await expect(calendar.getBlock(TITLE)).toBeVisible();
});

test('a drag at the top of the week view shows its whole label', async ({
  openPhone,
  tenant,
}) => {
  await createTask(tenant);
  const calendar = await openManagerCalendar({ openPhone, tenant });
  await calendar.openView('Week');

  await calendar.dragBlock(TITLE, {});

  await expect(calendar.getDragLabel()).toBeInViewport({ ratio: 1 });
});

test('holding a task at the top edge scrolls to the start of the day', async ({
  openPhone,
  tenant,
}) => {
  await createTask(tenant);
  const calendar = await openManagerCalendar({ openPhone, tenant });

  await calendar.dragBlock(TITLE, { y: -HOUR_HEIGHT });

  await expect(calendar.getDragLabel()).toHaveText('Move to 00:00 – 01:00');
  await expect(calendar.getDragLabel()).toBeInViewport();
});

test('a swipe shows the next day, whose overlapping tasks open in a sheet', async ({
  openPhone,
  tenant,
}) => {
  const period = buildUtcPeriod('09:00', '10:00', moment.utc().add(1, 'day'));
  await Promise.all(
    Array.from({ length: 5 }, () => createTask(tenant, period)),
  );
  const calendar = await openManagerCalendar({ openPhone, tenant });

  await calendar.swipeToNextPeriod();
  await calendar.getButton('3 more tasks').click();

  await expect(calendar.sheet.getByRole('button', { name: TITLE })).toHaveCount(
    3,
  );
});

test('a duplicate warns that the assignee is busy and can repeat daily', async ({
  openPhone,
  tenant,
}) => {
  const tomorrow = moment.utc().add(1, 'day');
  await createTask(tenant, buildUtcPeriod('09:00', '10:00', tomorrow));
  const calendar = await openManagerCalendar({ openPhone, tenant });
  await calendar.getButton('Next day').click();
  const editor = await (await calendar.openTask(TITLE)).duplicateTask();
  await expect(
    editor.page.getByText(`Ana Silva is already busy: ${TITLE}`),
  ).toBeVisible();

  await editor.chooseOption('Repeat', 'Every day');
  await editor.pickDateOrTime(
    'Repeat until',
    moment(tomorrow).add(2, 'days').format('YYYY-MM-DD'),
  );
  await editor.getButton('Create task').click();

  await expect.poll(() => listTasks(tenant)).toHaveLength(4);
});

test('a manager renames all following occurrences and cancels only one', async ({
  openPhone,
  tenant,
}) => {
  const until = moment.utc().add(2, 'days').format('YYYY-MM-DD');
  await createTask(tenant, { recurrence: { frequency: 'daily', until } });
  const calendar = await openManagerCalendar({ openPhone, tenant });
  await calendar.getButton('Next day').click();
  const detail = await calendar.openTask(TITLE);

  const editor = await detail.editTask();
  await editor.getInput('Title').fill('Price check');
  await editor.getButton('Save').click();
  await editor.chooseInSheet('This and all following');
  await detail.chooseActions('Cancel task', 'Only this task');

  await expect
    .poll(() => listTasks(tenant))
    .toMatchObject([
      { title: TITLE, status: 'planned' },
      { title: 'Price check', status: 'cancelled' },
      { title: 'Price check', status: 'planned' },
    ]);
});

test('an open task says so when the manager deletes it', async ({
  openPhone,
  tenant,
}) => {
  const { calendar, detail } = await assignAndOpenTask({ openPhone, tenant });

  await (
    await calendar.openTask(TITLE)
  ).chooseActions('Delete task', 'Delete task');

  await expect(detail.getText('This task is no longer here')).toBeVisible();
  await expect(calendar.getText('Nothing planned')).toBeVisible();
});

test('a long press on a free slot plans a task at that time', async ({
  openPhone,
  tenant,
}) => {
  const calendar = await openManagerCalendar({ openPhone, tenant });
  await calendar.openView('Week');
  await calendar.getText('Nothing planned').waitFor();

  const editor = await calendar.longPressTimeline({
    x: 2.5 * DAY_WIDTH,
    y: 11 * HOUR_HEIGHT,
  });
  await editor.getInput('Title').fill(TITLE);
  await editor.assignUser('Ana Silva');
  await editor.getButton('Create task').click();

  await expect(calendar.getBlock(TITLE)).toBeVisible();
  expect(await listTasks(tenant)).toMatchObject([
    buildUtcPeriod('10:30', '11:30', moment.utc().isoWeekday(2)),
  ]);
});
