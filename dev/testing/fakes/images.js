export const createFakeImages = () => ({});
