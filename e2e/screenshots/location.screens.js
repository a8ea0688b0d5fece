import { openLocationForm } from '../support/places';
import { test } from './fixtures';

test('location field', async ({ phone, tenant, captureScreen }) => {
  const form = await openLocationForm({ phone, tenant });
  await phone.updateSimulation({ locationPermission: 'denied' });
  await form.getButton('Add location').click();
  await form.pressSubmit();
  await captureScreen('location-denied');

  await phone.updateSimulation({
    locationPermission: 'approximate',
    isGpsDisabled: true,
  });
  await form.getButton('Add location').click();
  await captureScreen('location-service-disabled');

  await form.getButton('Turn on location').click();
  await form.getButton('Use anyway').waitFor();
  await captureScreen('location-approximate');

  await form.getButton('Open settings').click();
  await form.getText('± 8 m').waitFor();
  await captureScreen('location-sheet');

  await form.chooseInSheet('Use this location');
  await captureScreen('location-answered');

  const submissions = await form.submitForm();
  await submissions.openTab('Synced');
  await submissions.getSyncedRow('Quayside Market').click();
  await captureScreen('location-submission-detail');
});

test('location without a good signal', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  test.slow();
  const form = await openLocationForm({ phone, tenant });
  await phone.updateSimulation({ gpsSignal: 'none' });
  await form.getButton('Add location').click();
  await captureScreen('location-searching');

  await form.sheet
    .getByRole('radio', { name: 'Station Road' })
    .click({ timeout: 30000 });
  await captureScreen('location-no-fix');

  await phone.updateSimulation({ gpsSignal: 'weak' });
  await form.getText('± 55 m').waitFor();
  await captureScreen('location-inaccurate');

  await phone.updateSimulation({ isGpsMocked: true });
  await form.sheet.getByRole('alert').waitFor();
  await form.chooseInSheet('Use anyway');
  await captureScreen('location-mocked');
});
