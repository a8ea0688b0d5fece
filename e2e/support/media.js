export const MEDIA_FIELDS = [
  { id: 'shelf', type: 'photo', label: 'Shelf photos' },
  { id: 'tour', type: 'video', label: 'Aisle video' },
  { id: 'code', type: 'barcode', label: 'Product code' },
  { id: 'papers', type: 'file', label: 'Paperwork' },
  { id: 'approval', type: 'signature', label: 'Store manager' },
];

export const PDF_FILE = {
  name: 'Delivery note.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n%%EOF\n'),
};

/** Resolves to the bytes that the server holds for a media `item`. */
export const downloadMedia = async (user, item) => {
  const path = `/media/${item.mediaId}/content`;
  const response = await fetch(process.env.E2E_API_URL + path, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  if (!response.ok) {
    throw new Error(`GET ${path} returned status=${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
};

/** Resolves to the `width`, `height` and `centreColor` (RGB) of the file that an <img> shows. */
export const inspectImage = locator =>
  locator.evaluate(async image => {
    await image.decode();
    const { naturalWidth: width, naturalHeight: height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(width / 2, height / 2, 1, 1);
    return { width, height, centreColor: [...data.slice(0, 3)] };
  });
