export const createFakeViewCapture = () => ({});
