/** Each call picks one new file. A test overrides that with `mockResolvedValueOnce`. */
export const createFakeGallery = files => ({
  pickPhotos: jest.fn(async () => [
    {
      uri: files.createTemporaryFile(),
      contentType: 'image/jpeg',
      width: 2048,
      height: 1536,
    },
  ]),
  pickVideo: jest.fn(async () => ({
    uri: files.createTemporaryFile('video'),
    contentType: 'video/mp4',
    bytes: 5,
    durationSeconds: 12,
  })),
});
