const downloadUri = (uri, fileName) =>
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
  }).click();

/** Sharing is a browser download. */
export default {
  shareFile: async ({ uri, fileName }) => downloadUri(uri, fileName),
};
