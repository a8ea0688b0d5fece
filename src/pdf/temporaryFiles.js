import { v4 as generateUuid } from 'uuid';
import { getDownloadDirectory } from '../domain/filePaths';

/** Resolves to the result of `readFile(uri)`, and removes the file, which may hold personal values. */
export const consumeTemporaryFile = async (scope, temporaryUri, readFile) => {
  const { files } = scope.storage;
  const path = `${getDownloadDirectory(scope.userId)}/${generateUuid()}`;
  await files.moveFile(temporaryUri, path);
  try {
    return await readFile(await files.getUri(path));
  } finally {
    await files.removePath(path);
  }
};
