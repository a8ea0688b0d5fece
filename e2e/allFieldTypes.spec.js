import openApi from '../server/openapi.json';
import CalendarPage from './pages/CalendarPage';
import SubmissionDetailPage from './pages/SubmissionDetailPage';
import { requestApi } from './support/api';
import { expect, test } from './support/fixtures';
import {
  downloadMedia,
  inspectImage,
  MEDIA_FIELDS,
  PDF_FILE,
} from './support/media';
import { createTask } from './support/tasks';

// Tall enough for the virtualised lists to render every question.
const PHONE_OPTIONS = {
  viewport: { width: 390, height: 2000 },
  timezoneId: 'UTC',
};
const TASK_TITLE = 'Full audit';
const OPTIONS = [
  { id: 'dairy', label: 'Dairy' },
  { id: 'bakery', label: 'Bakery' },
];

const FIELDS = [
  { id: 'store', type: 'text', label: 'Store' },
  { id: 'notes', type: 'longText', label: 'Notes' },
  { id: 'cases', type: 'number', label: 'Cases' },
  { id: 'price', type: 'decimal', label: 'Price' },
  {
    id: 'total',
    type: 'calculated',
    label: 'Total',
    formula: '{cases} * {price}',
  },
  { id: 'email', type: 'email', label: 'E-mail' },
  { id: 'phone', type: 'phone', label: 'Phone' },
  { id: 'checks', type: 'section', label: 'Checks' },
  { id: 'day', type: 'date', label: 'Day' },
  { id: 'arrival', type: 'time', label: 'Arrival' },
  { id: 'delivery', type: 'dateTime', label: 'Delivery' },
  { id: 'aisle', type: 'singleChoice', label: 'Aisle', options: OPTIONS },
  { id: 'gaps', type: 'multiChoice', label: 'Gaps', options: OPTIONS },
  { id: 'isTidy', type: 'yesNo', label: 'Tidy?' },
  { id: 'stars', type: 'rating', label: 'Service' },
  {
    id: 'level',
    type: 'slider',
    label: 'Stock level',
    min: 0,
    max: 10,
    step: 1,
  },
  { id: 'evidence', type: 'section', label: 'Evidence' },
  { id: 'site', type: 'location', label: 'Site' },
  ...MEDIA_FIELDS,
];

const EXPECTED_VALUES = {
  store: 'Quayside Market',
  notes: 'End cap moved.\nŁódź 🚚',
  cases: 4,
  price: 1.5,
  total: 6,
  email: 'sam@example.com',
  phone: '+44 117 496 0123',
  day: '2027-03-01',
  arrival: '06:00',
  delivery: expect.stringMatching(/^2027-03-02T14:30/),
  aisle: 'bakery',
  gaps: ['dairy', 'bakery'],
  isTidy: false,
  stars: 4,
  level: 5,
  site: { lat: expect.closeTo(51.45), lng: expect.closeTo(-2.6) },
  shelf: [{ captureSource: 'camera' }, { captureSource: 'camera' }],
  tour: [{ contentType: 'video/mp4' }],
  code: '5012345678900',
  papers: [{ fileName: PDF_FILE.name }],
  approval: [{ signerName: 'Sam Doe' }],
};

const EXPECTED_TEXTS = {
  store: 'Quayside Market',
  notes: 'Łódź 🚚',
  cases: '4',
  price: '1.5',
  total: '6',
  email: 'sam@example.com',
  phone: '+44 117 496 0123',
  day: '1 Mar 2027',
  arrival: '06:00',
  delivery: '2 Mar 2027, 14:30',
  aisle: 'Bakery',
  gaps: /Dairy.*Bakery/,
  isTidy: /No$/,
  level: '5',
  site: '51.45',
  code: '5012345678900',
  papers: PDF_FILE.name,
  approval: 'Signed by Sam Doe',
};

const openTask = async (phone, user) => {
  await (await phone.signIn(user)).openMenuItem('Calendar');
  return new CalendarPage(phone.page).openTask(TASK_TITLE);
};

const fillEveryField = async form => {
  await form.fillAnswers({
    Store: EXPECTED_VALUES.store,
    Notes: EXPECTED_VALUES.notes,
    Cases: '4',
    Price: '1,5',
    'E-mail': EXPECTED_VALUES.email,
    Phone: EXPECTED_VALUES.phone,
  });
  await form.goToNextSection();

  await form.pickDate('day', '2027-03-01');
  await form.pickDate('arrival', '06:00');
  await form.pickDate('delivery', '2027-03-02T14:30');
  await form.chooseOption('aisle', 'Bakery');
  await form.chooseOption('gaps', 'Dairy');
  await form.chooseOption('gaps', 'Bakery');
  await form.chooseOption('isTidy', 'No');
  await form.chooseOption('stars', '4 stars');
  await form.getQuestion('level').getByRole('slider').click();
  await form.goToNextSection();

  await form.pressInQuestion('site', 'Add location');
  await form.chooseInSheet('Use this location');
  await form.takePhotos('shelf', 2);
  await form.recordVideo('tour');
  await form.scanBarcode('code');
  await form.attachFile('papers', PDF_FILE);
  await form.addSignature('approval', 'Sam Doe');
};

const expectCompleteForUser = async (user, submissionId) => {
  const { values } = await requestApi(
    'GET',
    `/submissions/${submissionId}`,
    user,
  );
  expect(values).toMatchObject(EXPECTED_VALUES);

  for (const item of [...values.shelf, ...values.tour, ...values.approval]) {
    expect((await downloadMedia(user, item)).length).toBe(item.bytes);
  }
  expect(await downloadMedia(user, values.papers[0])).toEqual(PDF_FILE.buffer);
};

const expectCompleteOnScreen = async detail => {
  for (const [path, text] of Object.entries(EXPECTED_TEXTS)) {
    await expect(detail.getAnswer(path)).toContainText(text);
  }
  await expect(detail.getAnswer('stars').getByLabel('4 of 5')).toBeVisible();

  for (const [path, count] of Object.entries({
    shelf: 2,
    tour: 1,
    approval: 1,
  })) {
    const images = detail.getAnswer(path).locator('img');
    await expect(images).toHaveCount(count);
    expect((await inspectImage(images.last())).width).toBeGreaterThan(0);
  }
};

test('the form of this file has all 22 field types', () => {
  const { mapping } = openApi.components.schemas.FieldDef.discriminator;

  expect(new Set(FIELDS.map(field => field.type))).toEqual(
    new Set(Object.keys(mapping)),
  );
});

test('a form with every field type is filled offline and reads back whole for a manager', async ({
  openPhone,
  tenant,
}) => {
  test.slow();
  const template = await tenant.publishTemplate({ fields: FIELDS });
  await createTask(tenant, { title: TASK_TITLE, templateId: template.id });
  const phone = await openPhone(PHONE_OPTIONS);
  const form = await (await openTask(phone, tenant.fieldUser)).startForm();
  await phone.goOffline();
  await fillEveryField(form);
  await form.submitForm();
  expect(await tenant.listSubmissions()).toEqual([]);

  await phone.restartApp();
  await phone.goOnline();
  await expect.poll(tenant.listSubmissions, { timeout: 30000 }).toHaveLength(1);

  const [{ id }] = await tenant.listSubmissions();
  await expectCompleteForUser(tenant.manager, id);

  const managerPhone = await openPhone(PHONE_OPTIONS);
  const task = await openTask(managerPhone, tenant.manager);
  await task.getButton('Open record').click();
  await expectCompleteOnScreen(new SubmissionDetailPage(managerPhone.page));
});
