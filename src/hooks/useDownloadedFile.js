import { useMemo } from 'react';
import { downloadFile } from '../sync/downloads';
import useFileUri from './useFileUri';

/** Returns `{ uri, isLoading, errorCode, retry }` for the API's file at `url`, which may be null. */
const useDownloadedFile = (url, { extension } = {}) =>
  useFileUri(
    url,
    useMemo(() => downloadFile({ url, extension }), [url, extension]),
  );

export default useDownloadedFile;
