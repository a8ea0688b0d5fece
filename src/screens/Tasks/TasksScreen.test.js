import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../dev/fakeApi/responses';
import { buildPlace } from '../../../dev/testing/places';
import {
  enterText,
  pressElement,
  renderApp,
} from '../../../dev/testing/renderApp';
import { addTask, buildPeriod } from '../../../dev/testing/taskBuilders';
import TestPhone from '../../../dev/testing/TestPhone';

const createPlannerPhone = () =>
  TestPhone.create({ user: { rights: ['fillForms', 'planTasks'] } });

const openTasks = async phone => {
  await phone.signIn(phone.user);
  await renderApp(phone);
  await pressElement('Tasks');
};

const openTask = async phone => {
  await openTasks(phone);
  await pressElement(/^Promotion audit/);
};

const openNewTask = async () => {
  const phone = await createPlannerPhone();
  await openTasks(phone);
  await pressElement('New task');
  return phone;
};

const chooseStoreVisitForm = async () => {
  await pressElement('Form, No form');
  await pressElement('Store visit', 'radio');
};

test('lists overdue tasks first, and the others by day', async () => {
  const phone = await TestPhone.create();
  addTask(phone, buildPeriod('09:00', '10:00', -1));
  addTask(phone);
  addTask(phone, buildPeriod('09:00', '10:00', 1));

  await openTasks(phone);

  const headings = screen
    .getAllByRole('heading')
    .map(heading => heading.props.children);
  expect(headings).toEqual(['Tasks', 'Overdue', 'Today', 'Tomorrow']);
});

test('resumes the draft of a started task', async () => {
  const phone = await TestPhone.create();
  const task = addTask(phone, { templateId: phone.version.templateId });
  await openTask(phone);
  await pressElement('Start');
  await enterText('Store', 'Quayside Market');
  await pressElement('Back');

  await pressElement('Continue');

  expect(screen.getByDisplayValue('Quayside Market')).toBeOnTheScreen();
  expect(task.status).toBe('inProgress');
});

test('leaves a task planned when its form is unavailable', async () => {
  const phone = await TestPhone.create();
  const task = addTask(phone, { templateId: phone.version.templateId });
  phone.api.data.templates = [];
  await openTask(phone);

  await pressElement('Start');

  expect(screen.getByText(/form isn’t open to you/)).toBeOnTheScreen();
  expect(task.status).toBe('planned');
});

test('a rejected status change opens its task from Failed and can be discarded', async () => {
  const phone = await TestPhone.create();
  const task = addTask(phone);
  phone.api.interceptRequests('POST /tasks', () =>
    buildErrorResponse(409, 'task_requires_submission'),
  );
  await openTask(phone);
  await pressElement('Mark done');
  await pressElement('Back');
  await pressElement('Back');
  await pressElement(/1 item wasn’t sent/);

  await pressElement(/Task marked done/);
  await pressElement('Discard my change');

  expect(phone.getRecord(task.id)).toBeUndefined();
});

test('says that an uncached task was deleted', async () => {
  const phone = await createPlannerPhone();
  addTask(phone, { assigneeIds: [phone.addUser().id] });
  await openTasks(phone);
  phone.api.data.tasks = [];

  await pressElement(/^Promotion audit/);

  expect(screen.getByText('This task is no longer here')).toBeOnTheScreen();
});

test('creates no task without a title and an assignee', async () => {
  const phone = await openNewTask();

  await pressElement('Create task');

  const messages = screen
    .getAllByRole('alert')
    .map(alert => alert.props.children);
  expect(messages).toEqual(['Enter a title.', 'Choose at least one person.']);
  expect(phone.api.data.tasks).toEqual([]);
});

test('names an untitled task after its form', async () => {
  await openNewTask();

  await chooseStoreVisitForm();

  expect(screen.getByDisplayValue('Store visit')).toBeOnTheScreen();
});

test('keeps a typed title when a form is chosen', async () => {
  await openNewTask();
  await enterText('Title', 'Price check');

  await chooseStoreVisitForm();

  expect(screen.getByDisplayValue('Price check')).toBeOnTheScreen();
});

test('selects a site that is added from the editor', async () => {
  const phone = await createPlannerPhone();
  const task = addTask(phone);
  await openTask(phone);
  await pressElement('Edit');

  await pressElement('Add site');
  await enterText('Name', 'Westbury Local');
  await enterText('Position', '51.4935, -2.6181');
  await pressElement('Save');
  await pressElement('Save');

  expect(task.placeId).toBe(phone.api.data.places[0].id);
});

test('a duration sets the end of a task', async () => {
  const phone = await createPlannerPhone();
  const task = addTask(phone, buildPeriod('09:00', '10:00'));
  await openTask(phone);
  await pressElement('Edit');

  await pressElement('2 h', 'radio');
  await pressElement('Save');

  expect(task).toMatchObject(buildPeriod('09:00', '11:00'));
});

test('opens the site of a task in the maps app', async () => {
  const phone = await TestPhone.create();
  const { id, name, lat, lng } = buildPlace();
  addTask(phone, { placeId: id, placeName: name, lat, lng });
  await openTask(phone);

  await pressElement('Open in your maps app');

  expect(phone.device.map.openMapsApp).toHaveBeenCalledWith({ lat, lng });
});

test('tells the losing editor, who can still save their input', async () => {
  const phone = await createPlannerPhone();
  const task = addTask(phone);
  const removeInterceptor = phone.api.interceptRequests('PATCH /tasks', () =>
    buildErrorResponse(409, 'task_edit_superseded'),
  );
  await openTask(phone);
  await pressElement('Edit');
  await enterText('Title', 'Price check');
  await pressElement('Save');
  expect(screen.getByText('Your changes weren’t saved')).toBeOnTheScreen();
  removeInterceptor();

  await pressElement('Save mine anyway');

  expect(task.title).toBe('Price check');
});
