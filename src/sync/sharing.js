import { v4 as generateUuid } from 'uuid';
import { getDownloadDirectory } from '../domain/filePaths';
import { downloadToPath } from './downloads';
import { createUserThunk } from './userScope';

/** The API's file at `url` may hold personal values, so it is removed after `handleFile`. */
const downloadTemporarily = async (scope, { url, ...file }, handleFile) => {
  const path = `${getDownloadDirectory(scope.userId)}/${generateUuid()}`;
  const uri = await downloadToPath(scope, { url, path });
  try {
    await handleFile({ uri, ...file });
  } finally {
    await scope.storage.files.removePath(path);
  }
};

/** `file` is `{ url, fileName, contentType }`. */
export const shareServerFile = createUserThunk((scope, file) =>
  downloadTemporarily(scope, file, scope.device.sharing.shareFile),
);

export const openServerFile = createUserThunk((scope, file) =>
  downloadTemporarily(scope, file, scope.device.sharing.openFile),
);
