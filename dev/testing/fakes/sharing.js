export const createFakeSharing = () => ({
  openFile: jest.fn(async () => {}),
  shareFile: jest.fn(async () => {}),
});
