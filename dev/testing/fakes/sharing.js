export const createFakeSharing = () => ({
  shareFile: jest.fn(async () => {}),
});
