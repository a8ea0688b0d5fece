export const createFakePushChannel = () => ({});
