import { limitImageSize } from '../../src/domain/imageSize';
import { loadImage, saveLayers } from './capture/canvas';

// A video that has only loaded may have no frame to draw yet. One that has seeked does.
const loadFirstFrame = uri =>
  new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`cannot decode video uri=${uri}`));
    video.src = uri;
    video.currentTime = 0.01;
  });

export default {
  resizeImage: async (uri, maxSide) => {
    const image = await loadImage(uri);
    return saveLayers([image], limitImageSize(image, maxSide), 'image/jpeg');
  },

  overlayImage: async (uri, overlayUri) => {
    const image = await loadImage(uri);
    return saveLayers(
      [image, await loadImage(overlayUri)],
      image,
      'image/jpeg',
    );
  },

  createVideoPoster: async (uri, maxSide) => {
    const video = await loadFirstFrame(uri);
    const size = { width: video.videoWidth, height: video.videoHeight };
    return saveLayers([video], limitImageSize(size, maxSide), 'image/jpeg');
  },
};
