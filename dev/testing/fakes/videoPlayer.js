export const createFakeVideoPlayer = () => ({});
