import { screen } from '@testing-library/react-native';
import { throwNetworkError } from '../../../dev/fakeApi';
import { buildErrorResponse } from '../../../dev/fakeApi/responses';
import {
  captureMedia,
  createMediaPhone,
} from '../../../dev/testing/mediaRecords';
import { pressElement, renderApp } from '../../../dev/testing/renderApp';
import { clearCachedFiles } from '../../sync/media/storageSpace';

let phone;

const submitPhotoRecord = async () =>
  phone.submitDraft(await captureMedia(phone));

const pressSharePdf = async () => {
  await renderApp(phone);
  await pressElement(/^Quayside Market/);
  await pressElement('Share PDF');
};

const interceptPdfRequest = (id, handleRequest) =>
  phone.api.interceptRequests(`GET /submissions/${id}/pdf`, handleRequest);

const getPrintedHtml = () => phone.device.pdf.printHtml.mock.lastCall[0];

beforeEach(async () => {
  phone = await createMediaPhone();
});

describe('a queued record, offline', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    await submitPhotoRecord();
    await renderApp(phone);
    await pressElement(/^1 item waiting/);
    await pressElement(/^Quayside Market/);
  });

  test('is shared as a PDF named after its title', async () => {
    await pressElement('Share PDF');

    expect(phone.device.sharing.shareFile.mock.lastCall[0]).toMatchObject({
      fileName: expect.stringMatching(/^Quayside Market [\d-]+\.pdf$/),
      contentType: 'application/pdf',
    });
  });

  test('is printed with its photo', async () => {
    await pressElement('Share PDF');

    expect(getPrintedHtml()).toContain('jpeg;base64,');
  });

  test('leaves no temporary file', async () => {
    const { filesByPath } = phone.device.files;
    const expectedPaths = [...filesByPath.keys()];

    await pressElement('Share PDF');

    expect([...filesByPath.keys()]).toEqual(expectedPaths);
  });

  test('shows an error when printing fails', async () => {
    phone.device.pdf.printHtml.mockRejectedValue(new Error('layout failed'));

    await pressElement('Share PDF');

    expect(screen.getByText(/couldn’t create the PDF/)).toBeOnTheScreen();
  });
});

describe('a synced record', () => {
  test('is shared as the server’s PDF', async () => {
    await submitPhotoRecord();

    await pressSharePdf();

    expect(phone.device.sharing.shareFile).toHaveBeenCalledTimes(1);
    expect(phone.device.pdf.printHtml).not.toHaveBeenCalled();
  });

  test.each([
    ['unreachable', throwNetworkError],
    ['failing', () => buildErrorResponse(503, 'service_unavailable')],
  ])(
    'is printed on the phone when the server is %s',
    async (_, handleRequest) => {
      interceptPdfRequest(await submitPhotoRecord(), handleRequest);

      await pressSharePdf();

      expect(getPrintedHtml()).toContain('Filled in by Ana Silva');
    },
  );

  test('is not shared when the server refuses it', async () => {
    interceptPdfRequest(await submitPhotoRecord(), () =>
      buildErrorResponse(404, 'not_found'),
    );

    await pressSharePdf();

    expect(screen.getByText(/This no longer exists/)).toBeOnTheScreen();
    expect(phone.device.sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('a record whose photo is not on the phone, offline', () => {
  beforeEach(async () => {
    await submitPhotoRecord();
    await phone.dispatch(clearCachedFiles());
    await phone.setOnline(false);
    await pressSharePdf();
  });

  test('asks before it is shared', () => {
    expect(screen.getByText('1 picture isn’t on this phone')).toBeOnTheScreen();
    expect(phone.device.sharing.shareFile).not.toHaveBeenCalled();
  });

  test('is shared after the confirmation', async () => {
    await pressElement('Share anyway');

    expect(phone.device.sharing.shareFile).toHaveBeenCalledTimes(1);
  });
});
