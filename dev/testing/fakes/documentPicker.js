/** Each call picks one new file. A test overrides that with `mockResolvedValueOnce`. */
export const createFakeDocumentPicker = files => ({
  pickDocuments: jest.fn(async () => [
    {
      uri: files.createTemporaryFile('%PDF-1.7'),
      fileName: 'Delivery note.pdf',
      contentType: 'application/pdf',
      bytes: 8,
    },
  ]),
});
