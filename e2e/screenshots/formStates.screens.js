import { requestApi } from '../support/api';
import { test } from './fixtures';

const LONG_FORM_NAME =
  'Quarterly safety inspection of passenger and goods lifts 2027';
const LONG_SITE_NAME =
  'St Bartholomew and All Saints Community Hospital, North Wing';

const INSPECTION = {
  name: LONG_FORM_NAME,
  consentNotice: 'We keep these details for a year, to follow up this visit.',
  fields: [
    { id: 'site', type: 'text', label: 'Site', required: true },
    { id: 'contact', type: 'email', label: 'E-mail of the building manager' },
    { id: 'parts', type: 'section', label: 'Parts used', isRepeating: true },
    { id: 'part', type: 'text', label: 'Part' },
    { id: 'count', type: 'number', label: 'Quantity' },
  ],
};

const CHOICE_FIELDS = [
  { id: 'isDisplayed', type: 'yesNo', label: 'Is the promotion on display?' },
  {
    id: 'share',
    type: 'slider',
    label: 'Share of shelf',
    min: 0,
    max: 100,
    step: 5,
  },
  { id: 'tidiness', type: 'rating', label: 'Tidiness' },
  {
    id: 'gaps',
    type: 'multiChoice',
    label: 'Aisles with gaps',
    options: ['Dairy', 'Bakery'].map(label => ({ id: label, label })),
  },
];

/** Replaces the site's name with a number, which the server rejects. */
const corruptSubmissions = page =>
  page.route('**/submissions{,/batch}', route =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replaceAll(`"site":"${LONG_SITE_NAME}"`, '"site":1'),
    }),
  );

test('form states: consent, repeat, queued and rejected', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  await tenant.publishTemplate(INSPECTION);
  const home = await phone.signIn(tenant.fieldUser);
  const form = await home.startForm(LONG_FORM_NAME);
  await form.fillAnswers({
    Site: LONG_SITE_NAME,
    'E-mail of the building manager': 'sam@example.com',
  });
  await form.goToNextSection();
  await captureScreen('form-consent-missing');

  await phone.page
    .getByRole('checkbox', { name: 'The contact has agreed' })
    .click();
  await form.goToNextSection();
  await captureScreen('form-repeat-empty');

  await form.getButton('Add an entry').click();
  await form.fillAnswers({ Part: 'Door roller', Quantity: '4' });
  await form.getButton('Add another').click();
  await captureScreen('form-repeat-rows');

  await phone.goOffline();
  const submissions = await form.submitForm();
  const detail = await submissions.openSubmission(LONG_SITE_NAME);
  await captureScreen('submission-detail-queued');

  await corruptSubmissions(phone.page);
  await phone.goOnline();
  await detail.getButton('Correct').waitFor();
  await captureScreen('submission-detail-rejected');

  await detail.goBack();
  await captureScreen('my-submissions-failed');
});

test('form states: answered choices', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  await tenant.publishTemplate({ fields: CHOICE_FIELDS });
  const home = await phone.signIn(tenant.fieldUser);
  const form = await home.startForm('Store visit');
  await form.chooseOption('gaps', 'Bakery');
  await form.chooseOption('tidiness', '4 stars');
  await phone.page.getByRole('slider').click();
  await form.chooseOption('isDisplayed', 'Yes');
  await captureScreen('form-answered-choices');
});

test('form states: erased record', async ({ phone, tenant, captureScreen }) => {
  const contact = 'sam@example.com';
  await tenant.createSubmission(
    tenant.fieldUser,
    await tenant.publishTemplate(INSPECTION),
    { site: 'Temple Gate', contact },
    { consentedAt: new Date().toISOString() },
  );
  await requestApi('POST', '/privacy/erasures', {
    token: tenant.admin.token,
    body: { contact },
  });

  const home = await phone.signIn(tenant.fieldUser);
  await home.getRow('Temple Gate').click();
  await captureScreen('submission-detail-erased');
});

test('form states: no forms', async ({ phone, tenant, captureScreen }) => {
  const home = await phone.signIn(tenant.fieldUser);
  await home.waitUntilSynced();
  await captureScreen('home-empty');

  await home.openMenuItem('Forms');
  await captureScreen('form-list-empty');
});
