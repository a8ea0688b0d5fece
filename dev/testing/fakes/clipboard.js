export const createFakeClipboard = () => ({
  copyText: jest.fn(async () => {}),
});
