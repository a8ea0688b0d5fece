export const createFakePasskeys = () => ({});
