export const createFakeViewCapture = files => ({
  captureView: jest.fn(async () => files.createTemporaryFile()),
});
