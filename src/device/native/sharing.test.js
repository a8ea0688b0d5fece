import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import sharing from './sharing';

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  viewDocument: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('./files', () => ({
  removePath: jest.fn(),
  copyFile: jest.fn(),
  getUri: async path => `file:///${path}`,
}));

test('opens the share sheet for a file that no viewer supports', async () => {
  viewDocument.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await sharing.openFile({ uri: 'file:///download', fileName: 'Visits.xlsx' });

  expect(Share.open.mock.calls).toMatchObject([
    [{ url: 'file:///cache/sharing/Visits.xlsx' }],
  ]);
});
