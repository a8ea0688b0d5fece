import { downloadFile } from '@dr.pogodin/react-native-fs';
import files from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  downloadFile: jest.fn(),
  exists: async () => false,
  mkdir: async () => {},
}));

const REQUEST = { url: 'https://example.com/a', headers: {}, path: 'cache/a' };

test('resolves a download to its status and content type', async () => {
  downloadFile.mockImplementation(({ begin }) => {
    begin({ headers: { 'Content-Type': 'image/jpeg' } });
    return { promise: Promise.resolve({ statusCode: 200 }) };
  });

  const result = await files.downloadFile(REQUEST);

  expect(result).toEqual({ status: 200, contentType: 'image/jpeg' });
});

test('rejects a download that iOS reports as resumable', async () => {
  downloadFile.mockImplementation(({ resumable }) => {
    resumable();
    return { promise: new Promise(() => {}) };
  });

  const download = files.downloadFile(REQUEST);

  await expect(download).rejects.toThrow('was interrupted');
});
