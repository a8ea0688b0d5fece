export const cacheBranding = async () => {};
