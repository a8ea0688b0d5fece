import { chooseFiles } from './fileInput';

export default {
  pickDocuments: async ({ maxCount, extensions = [] } = {}) => {
    const accept = extensions.map(extension => `.${extension}`).join(',');
    return (await chooseFiles({ accept, maxCount })).map(file => ({
      uri: URL.createObjectURL(file),
      fileName: file.name,
      contentType: file.type || 'application/octet-stream',
      bytes: file.size,
    }));
  },
};
