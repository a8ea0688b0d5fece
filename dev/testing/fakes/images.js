export const createFakeImages = files => {
  const createImage = async () => files.createTemporaryFile();

  return {
    resizeImage: jest.fn(createImage),
    overlayImage: jest.fn(createImage),
    createVideoPoster: jest.fn(createImage),
  };
};
