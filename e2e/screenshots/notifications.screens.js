import InboxPage from '../pages/InboxPage';
import { expect } from '../support/fixtures';
import { test } from './fixtures';

const KINDS = [
  'reportReady',
  'taskCancelled',
  'taskRescheduled',
  'taskAssigned',
];

test('inbox with notifications', async ({ phone, signInAs, captureScreen }) => {
  await signInAs('Field users');
  const inbox = new InboxPage(phone.page);
  for (const kind of KINDS) {
    await inbox.simulatePushEvent(kind);
  }
  await inbox.getBanner('New task').waitFor();
  await captureScreen('notification-banners');

  await inbox.getBell().click();
  await expect(inbox.getBanner()).toHaveCount(0);
  await captureScreen('inbox');

  await phone.goOffline();
  await captureScreen('inbox-offline');
});

test('inbox without notifications', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  const home = await phone.signIn(tenant.fieldUser);
  const inbox = new InboxPage(phone.page);
  await inbox.getBell().click();
  await captureScreen('inbox-empty');
  await inbox.goBack();

  await phone.updateSimulation({ notificationsPermission: 'denied' });
  await inbox.getBell().click();
  await captureScreen('inbox-permission-denied');
  await inbox.goBack();

  await home.openDrawerItem('Settings');
  await home.getRow('Task reminder').scrollIntoViewIfNeeded();
  await captureScreen('settings-notifications');

  await home.getRow('Task reminder').click();
  await captureScreen('settings-task-reminder');
});
