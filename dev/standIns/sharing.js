const downloadFile = async ({ uri, fileName }) => {
  // The PDF stand-in returns HTML when it cannot print.
  const { type } = await (await fetch(uri)).blob();
  Object.assign(document.createElement('a'), {
    href: uri,
    download: type === 'text/html' ? `${fileName}.html` : fileName,
  }).click();
};

/** Opening and sharing are both a browser download. */
export default { openFile: downloadFile, shareFile: downloadFile };
