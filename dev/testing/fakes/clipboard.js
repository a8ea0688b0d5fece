export const createFakeClipboard = () => ({});
