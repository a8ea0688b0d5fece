export const createFakeScanner = () => ({});
