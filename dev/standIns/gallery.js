import AppError from '../../src/domain/AppError';
import { chooseFiles } from './fileInput';

const createDecodingError = file =>
  new AppError('file_pick_failed', `cannot decode type=${file.type}`);

const convertPhoto = async (file, { maxDimension, keepsTransparency }) => {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw createDecodingError(file);
  });
  const scale = Math.min(
    1,
    maxDimension / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const isPng = keepsTransparency && file.type === 'image/png';
  const contentType = isPng ? 'image/png' : 'image/jpeg';

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!isPng) {
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  context.drawImage(bitmap, 0, 0, width, height);

  const blob = await canvas.convertToBlob({ type: contentType, quality: 0.9 });
  return { uri: URL.createObjectURL(blob), contentType, width, height };
};

const describeVideo = file =>
  new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () =>
      resolve({
        uri: video.src,
        contentType: file.type,
        bytes: file.size,
        durationSeconds: video.duration,
      });
    video.onerror = () => reject(createDecodingError(file));
    video.src = URL.createObjectURL(file);
  });

export default {
  pickPhotos: async ({
    maxCount,
    maxDimension = 2048,
    keepsTransparency = false,
  } = {}) => {
    const files = await chooseFiles({ accept: 'image/*', maxCount });
    return Promise.all(
      files.map(file =>
        convertPhoto(file, { maxDimension, keepsTransparency }),
      ),
    );
  },

  pickVideo: async () => {
    const [file] = await chooseFiles({ accept: 'video/*' });
    return file ? describeVideo(file) : null;
  },
};
