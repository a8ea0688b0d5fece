export const createFakeSharing = () => ({
  shareFile: jest.fn(async () => {}),
  shareText: jest.fn(async () => {}),
});
