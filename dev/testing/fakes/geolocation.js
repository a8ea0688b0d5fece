export const createFakeGeolocation = () => ({});
