export const createFakeGallery = () => ({});
