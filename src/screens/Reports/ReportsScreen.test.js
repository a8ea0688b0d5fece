import { act, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../dev/fakeApi/responses';
import { buildReadyReport } from '../../../dev/fakeApi/routes/reports';
import {
  pressElement,
  renderApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';

const renderReports = async (reports = []) => {
  const phone = await TestPhone.createSignedIn({
    user: { rights: ['fillForms', 'runReports', 'viewAll'] },
  });
  phone.api.data.reports = reports;
  await renderApp(phone);
  await pressElement('Reports');
  return phone;
};

test('shows a report as ready without a push event', async () => {
  const phone = await renderReports();
  await pressElement('New report');
  await pressElement('Create report');
  expect(screen.getByText('Waiting')).toBeOnTheScreen();

  phone.api.data.reports = [
    buildReadyReport({ id: phone.api.data.reports[0].id }),
  ];
  await settleApp(3000);

  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

test('resolves "Today" in the organisation’s time zone', async () => {
  const phone = await renderReports();
  jest.setSystemTime(new Date('2027-06-30T23:30:00Z'));
  await pressElement('New report');
  await pressElement('Today', 'radio');

  await pressElement('Create report');

  expect(phone.api.data.reports).toMatchObject([
    { from: '2027-07-01', to: '2027-07-01' },
  ]);
});

test('counts the records that a report would hold', async () => {
  const phone = await renderReports();
  await act(() => phone.submitDraft());

  await pressElement('New report');

  expect(screen.getByText('1 record')).toBeOnTheScreen();
});

test('warns that the chosen dates have no records', async () => {
  const phone = await renderReports();
  await act(() => phone.submitDraft());
  await pressElement('New report');

  await pressElement('Last month', 'radio');

  expect(screen.getByText('No records')).toBeOnTheScreen();
});

test('refuses a request while offline', async () => {
  const phone = await renderReports();
  await pressElement('New report');
  await act(() => phone.setOnline(false));

  await pressElement('Create report');

  expect(screen.getByText('Reports need a connection')).toBeOnTheScreen();
  expect(phone.api.countRequests('POST /reports')).toBe(0);
});

test('offers a spreadsheet when the PDF would be too large', async () => {
  const phone = await renderReports();
  phone.api.interceptRequests('POST /reports', (respondNormally, { data }) =>
    JSON.parse(data).format === 'pdf'
      ? buildErrorResponse(422, 'report_too_many_submissions')
      : respondNormally(),
  );
  await pressElement('New report');
  await pressElement('Create report');
  expect(screen.getByText(/up to 2,000 records/)).toBeOnTheScreen();

  await pressElement('Create in Excel instead');

  expect(phone.api.data.reports).toMatchObject([{ format: 'xlsx' }]);
});

test('retries a failed report', async () => {
  await renderReports([
    buildReadyReport({
      status: 'failed',
      errorCode: 'report_failed',
      fileUrl: null,
    }),
  ]);

  await pressElement(/Failed/);
  await pressElement('Try again');

  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

test('shares a report under the name of its template and dates', async () => {
  const phone = await renderReports([buildReadyReport()]);

  await pressElement('Share Store visit');

  expect(phone.device.sharing.shareFile.mock.calls).toMatchObject([
    [
      {
        fileName: 'Store visit 2027-03-01 to 2027-03-31.pdf',
        contentType: 'application/pdf',
      },
    ],
  ]);
});

test('opens a report in the viewer', async () => {
  const phone = await renderReports([buildReadyReport()]);

  await pressElement(/Ready/);
  await pressElement('Open');

  expect(phone.device.sharing.openFile).toHaveBeenCalledTimes(1);
});

test('explains a report whose content the user may no longer read', async () => {
  await renderReports([buildReadyReport({ fileUrl: null })]);

  await pressElement(/No access/);

  expect(screen.getByText(/you can no longer see/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Share/)).toBeNull();
});
