import Share from 'react-native-share';
import { sanitizeFileName, SHARING_DIRECTORY } from '../../domain/filePaths';
import files from './files';

/** Opens the system's share sheet. Dismissing it is not an error. */
export default {
  /** `uri` comes from files.getUri, and `fileName` is the name that the recipient sees. */
  shareFile: async ({ uri, fileName, contentType }) => {
    // Recipients use the name on disk, and on Android they can read only the cache area.
    const path = `${SHARING_DIRECTORY}/${sanitizeFileName(fileName)}`;
    await files.removePath(SHARING_DIRECTORY);
    await files.copyFile(uri, path);

    await Share.open({
      url: await files.getUri(path),
      type: contentType,
      failOnCancel: false,
      showAppsToView: true,
    });
  },
};
