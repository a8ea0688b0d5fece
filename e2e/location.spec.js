import { expect, test } from './support/fixtures';
import { openLocationForm } from './support/places';

test('a location captured offline syncs and shows as on site', async ({
  phone,
  tenant,
}) => {
  const form = await openLocationForm({ phone, tenant });
  await phone.goOffline();

  await form.getButton('Add location').click();
  await form.getText('Good accuracy').waitFor();
  await form.chooseInSheet('Use this location');
  const submissions = await form.submitForm();
  await phone.goOnline();
  await submissions.openTab('Synced');
  await submissions.getSyncedRow('Quayside Market').click();

  const summary = phone.page.getByTestId('submission-location');
  await expect(summary).toContainText('22 m from the site');
  await expect(summary).toContainText('On site');
  expect(await tenant.listSubmissions()).toMatchObject([
    { lat: 51.45021, lng: -2.59785, placeName: 'Quayside Market' },
  ]);
});

test('a denied permission leaves a required location empty and blocks submission', async ({
  phone,
  tenant,
}) => {
  const form = await openLocationForm({ phone, tenant });
  await phone.updateSimulation({ locationPermission: 'denied' });

  await form.getButton('Add location').click();
  await form.pressSubmit();

  await expect(form.getQuestion('site')).toContainText(
    'Allow location in settings',
  );
  await expect(form.getQuestion('site').getByRole('alert')).toBeVisible();
  expect(await tenant.listSubmissions()).toEqual([]);
});

test('allowing location in settings clears the message', async ({
  phone,
  tenant,
}) => {
  const form = await openLocationForm({ phone, tenant });
  await phone.updateSimulation({ locationPermission: 'denied' });
  await form.getButton('Add location').click();

  await form.getButton('Open settings').click();

  await expect(form.getQuestion('site')).not.toContainText(
    'Allow location in settings',
  );
});
