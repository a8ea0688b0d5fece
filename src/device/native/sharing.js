import { errorCodes, viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { sanitizeFileName, SHARING_DIRECTORY } from '../../domain/filePaths';
import files from './files';

/** Other apps use the name on disk, and on Android they can read only the cache area. */
const copyToSharingDirectory = async ({ uri, fileName }) => {
  const path = `${SHARING_DIRECTORY}/${sanitizeFileName(fileName)}`;
  await files.removePath(SHARING_DIRECTORY);
  await files.copyFile(uri, path);
  return files.getUri(path);
};

const openShareSheet = (url, type) =>
  Share.open({ url, type, failOnCancel: false, showAppsToView: true });

/** A `file` is `{ uri, fileName, contentType }`, whose `uri` comes from files.getUri. */
export default {
  /** Opens the system's share sheet. Dismissing it is not an error. */
  shareFile: async file => {
    await openShareSheet(await copyToSharingDirectory(file), file.contentType);
  },

  /** Opens the system's viewer, or the share sheet if no viewer supports the type. */
  openFile: async file => {
    const uri = await copyToSharingDirectory(file);
    try {
      await viewDocument({ uri, mimeType: file.contentType });
    } catch (error) {
      if (error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        throw error;
      }
      await openShareSheet(uri, file.contentType);
    }
  },
};
