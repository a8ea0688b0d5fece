import InboxPage from './pages/InboxPage';
import { requestApi } from './support/api';
import { expect, test } from './support/fixtures';
import { createTask } from './support/tasks';

const MINUTE_MS = 60000;

const signInFieldUser = async ({ phone, tenant }) => {
  const home = await phone.signIn(tenant.fieldUser);
  await home.waitUntilSynced();
  return new InboxPage(phone.page);
};

const getTimeAfter = minutes =>
  new Date(Date.now() + minutes * MINUTE_MS).toISOString();

test('a pushed notification opens its task and is then read', async ({
  phone,
  tenant,
}) => {
  const inbox = await signInFieldUser({ phone, tenant });
  await createTask(tenant, { notes: 'Ask for Sam' });

  await inbox.getBanner('Promotion audit New task').click();

  await expect(inbox.getText('Ask for Sam')).toBeVisible();
  await expect
    .poll(() => requestApi('GET', '/notifications', tenant.fieldUser))
    .toMatchObject({ unreadCount: 0 });
});

test('a notification raised while the phone is offline shows on reconnect', async ({
  phone,
  tenant,
}) => {
  const inbox = await signInFieldUser({ phone, tenant });
  await phone.goOffline();
  await createTask(tenant);

  await phone.goOnline();

  await expect(inbox.getBanner('Promotion audit')).toHaveCount(1);
});

test('marking all as read offline reaches the server later', async ({
  phone,
  tenant,
}) => {
  await createTask(tenant);
  await createTask(tenant, { title: 'Price check' });
  const inbox = await signInFieldUser({ phone, tenant });
  await phone.goOffline();
  await inbox.getBell().click();
  await expect(inbox.getUnreadRows()).toHaveCount(2);

  await inbox.getButton('Mark all as read').click();
  await expect(inbox.getUnreadRows()).toHaveCount(0);
  await phone.goOnline();

  await expect
    .poll(() => requestApi('GET', '/notifications', tenant.fieldUser))
    .toMatchObject({ unreadCount: 0 });
});

test('a reminder shows offline before a task starts', async ({
  phone,
  tenant,
}) => {
  await createTask(tenant, { start: getTimeAfter(60), end: getTimeAfter(90) });
  await phone.page.clock.install();
  await phone.page.reload();
  const inbox = await signInFieldUser({ phone, tenant });
  await phone.goOffline();

  await phone.page.clock.fastForward(45 * MINUTE_MS);

  await expect(inbox.getBanner('Promotion audit Starts at')).toBeVisible();
});

test('the preview panel sends a push event on demand', async ({
  phone,
  tenant,
}) => {
  await signInFieldUser({ phone, tenant });
  await phone.page.setViewportSize({ width: 1280, height: 900 });
  await phone.page.reload();
  const inbox = new InboxPage(phone.page.frameLocator('iframe'));
  await inbox.getBell().waitFor();

  await phone.page.getByRole('button', { name: 'Send: Report ready' }).click();

  await expect(inbox.getBanner('Your PDF report is ready')).toBeVisible();
  await expect(inbox.getButton('Notifications, 1 unread')).toBeVisible();
});
