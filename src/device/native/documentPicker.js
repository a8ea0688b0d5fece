import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import AppError from '../../domain/AppError';

const DEFAULT_FILE_NAME = 'file';

const openPicker = async options => {
  try {
    return await pick(options);
  } catch (cause) {
    if (cause.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw new AppError('file_pick_failed', cause.message, { cause });
  }
};

/** On Android the picked URI belongs to another app's content provider. */
const copyDocument = async ({ uri, name, type, size }) => {
  const fileName = name ?? DEFAULT_FILE_NAME;
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new AppError('file_pick_failed', copy.copyError);
  }
  return {
    uri: copy.localUri,
    fileName,
    contentType: type ?? 'application/octet-stream',
    bytes: size,
  };
};

export default {
  /**
   * Resolves to `{ uri, fileName, contentType, bytes }` for each file, or to [] when cancelled.
   * `extensions`, such as ['csv', 'xlsx'], restricts the choice. Each `uri` is a temporary copy.
   */
  pickDocuments: async ({ maxCount = 1, extensions } = {}) => {
    const documents = await openPicker({
      allowMultiSelection: maxCount > 1,
      type: extensions?.flatMap(extension => types[extension]) ?? [
        types.allFiles,
      ],
    });
    return Promise.all(documents.slice(0, maxCount).map(copyDocument));
  },
};
