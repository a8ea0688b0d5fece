export const createFakePdf = files => ({
  usesPageRule: true,
  readFont: async family => btoa(family),
  printHtml: jest.fn(async html => files.createTemporaryFile(html)),
});
