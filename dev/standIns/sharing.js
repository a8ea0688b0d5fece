const downloadUri = (uri, fileName) =>
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
  }).click();

/** Sharing is a browser download. */
export default {
  shareFile: async ({ uri, fileName }) => {
    // The PDF stand-in returns HTML when it cannot print.
    const { type } = await (await fetch(uri)).blob();
    downloadUri(uri, type === 'text/html' ? `${fileName}.html` : fileName);
  },
};
