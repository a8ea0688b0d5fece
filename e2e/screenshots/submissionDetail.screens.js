import { expect } from '../support/fixtures';
import { submitServiceVisitOffline } from '../support/serviceVisit';
import { test } from './fixtures';

const savePdf = (download, name) =>
  download.saveAs(`screenshots/${test.info().project.name}-light/${name}.pdf`);

test('a queued record and its PDF', async ({
  phone,
  tenant,
  captureScreen,
}) => {
  const submissions = await submitServiceVisitOffline({ phone, tenant });
  await captureScreen('submitted-offline');

  const detail = await submissions.openSubmission('Quayside Market');
  await savePdf(await detail.sharePdf(), 'submission-from-phone');
  await captureScreen('submission-queued');

  await detail.getAnswer('signature').scrollIntoViewIfNeeded();
  await captureScreen('submission-queued-answers');

  await detail.getButton('More actions').click();
  await captureScreen('submission-queued-actions');
  await detail.closeSheet();

  await phone.goOnline();
  await expect(detail.getText('Synced')).toBeVisible();
  await savePdf(await detail.sharePdf(), 'submission-from-server');
});

test('a synced record without its pictures', async ({
  phone,
  openPhone,
  tenant,
  captureScreen,
}) => {
  const otherPhone = await openPhone();
  await submitServiceVisitOffline({ phone: otherPhone, tenant });
  await otherPhone.goOnline();
  await expect.poll(tenant.listSubmissions).toHaveLength(1);
  const home = await phone.signIn(tenant.fieldUser);
  await home.waitUntilSynced();
  await phone.goOffline();

  const submissions = await home.openMySubmissions('Synced');
  const detail = await submissions.openSubmission('Quayside Market');
  await detail.getAnswer('signature').scrollIntoViewIfNeeded();
  await captureScreen('submission-missing-pictures');

  await detail.getButton('Share PDF').click();
  await captureScreen('submission-incomplete-pdf');
});
