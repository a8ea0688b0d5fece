export const createFakeDocumentPicker = () => ({});
