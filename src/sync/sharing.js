import { v4 as generateUuid } from 'uuid';
import { getDownloadDirectory } from '../domain/filePaths';
import { downloadToPath } from './downloads';
import { createUserThunk } from './userScope';

/** Downloads the API's file at `url` into the share sheet. It may hold personal values, so it is not cached. */
export const shareServerFile = createUserThunk(
  async (scope, { url, fileName, contentType }) => {
    const path = `${getDownloadDirectory(scope.userId)}/${generateUuid()}`;
    const uri = await downloadToPath(scope, { url, path });
    try {
      await scope.device.sharing.shareFile({ uri, fileName, contentType });
    } finally {
      await scope.storage.files.removePath(path);
    }
  },
);
