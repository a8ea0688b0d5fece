import { test } from './fixtures';

const BRANDS = {
  retail: {
    menuLabel: 'Forms',
    formName: 'Store visit',
    sections: ['Shelf and stock', 'Order', 'Store contact'],
  },
  lifts: {
    menuLabel: 'Job sheets',
    formName: 'Lift service',
    sections: ['Doors and brakes', 'Parts used', 'Sign-off'],
  },
};

test('home, drawer and settings', async ({ signInAs, captureScreen }) => {
  const home = await signInAs('Field users');
  await captureScreen('home');

  await home.getButton('Open menu').click();
  await captureScreen('drawer');

  await home.getButton('Settings').click();
  await captureScreen('settings');

  await home.getButton('Sign out').click();
  await captureScreen('settings-sign-out');
});

test('form fill', async ({ brand, signInAs, captureScreen }) => {
  const { menuLabel, formName, sections } = BRANDS[brand];
  const home = await signInAs('Field users');
  await home.openMenuItem(menuLabel);
  await captureScreen('form-list');
  await home.goBack();

  const form = await home.startForm(formName, menuLabel);
  await captureScreen('form-fill-1');
  await form.getButton('Now').click();

  for (const [index, section] of sections.entries()) {
    await form.goToSection(section);
    await captureScreen(`form-fill-${index + 2}`);
  }

  await form.pressSubmit();
  await captureScreen('form-fill-errors');

  await form.getButton('Sections').click();
  await captureScreen('form-fill-overview');
  await form.closeSheet();

  await form.saveDraft();
  await captureScreen('my-submissions-drafts');
});

test('synced and queued submissions', async ({
  phone,
  signInAs,
  captureScreen,
}) => {
  const home = await signInAs('Field users');
  const submissions = await home.openMySubmissions('Failed');
  await captureScreen('my-submissions-empty');

  await submissions.openTab('Synced');
  await captureScreen('my-submissions-synced');

  const detail = await submissions.openSubmission(/Synced$/);
  await captureScreen('submission-detail');

  await detail.chooseAction('History');
  await captureScreen('submission-history');
  await detail.goBack();

  await phone.goOffline();
  await detail.getButton('Edit').click();
  await detail.getButton('Sections').click();
  await detail.sheet.getByRole('button').last().click();
  await detail.getButton('Submit').click();
  await captureScreen('my-submissions-queued');

  await phone.restartApp();
  await captureScreen('home-offline');
});
