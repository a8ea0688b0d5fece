import { readFile } from 'node:fs/promises';
import SubmissionDetailPage from './pages/SubmissionDetailPage';
import { expect, test } from './support/fixtures';
import { submitServiceVisitOffline } from './support/serviceVisit';

test('a technician without a connection shares a signed PDF right after submitting', async ({
  phone,
  tenant,
}) => {
  await submitServiceVisitOffline({ phone, tenant });

  const [printRequest, download] = await Promise.all([
    phone.page.waitForRequest('**/dev/pdf'),
    new SubmissionDetailPage(phone.page).sharePdf(),
  ]);

  const pdf = await readFile(await download.path(), 'latin1');
  expect(download.suggestedFilename()).toMatch(/^Quayside Market [\d-]+\.pdf$/);
  expect(pdf).toContain('/Title (Quayside Market)');
  // Two photos and the signature.
  expect(pdf.match(/\/Subtype \/Image/g)).toHaveLength(3);
  expect(printRequest.postData()).toContain('Signed by Sam Doe');
  expect(await tenant.listSubmissions()).toEqual([]);
});
