import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import AppError from '../../domain/AppError';
import { convertUriToPath } from './files';

const JPEG_QUALITY = 90;
// The picker re-encodes HEIC as JPEG, but on Android a resized copy keeps the original's type.
const JPEG_TYPES = ['image/jpeg', 'image/jpg', 'image/heic', 'image/heif'];

const pickAssets = async options => {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    assetRepresentationMode: 'compatible',
    ...options,
  });
  if (errorCode) {
    throw new AppError(
      'file_pick_failed',
      `errorCode=${errorCode}: ${errorMessage}`,
    );
  }
  return assets ?? [];
};

const convertToJpeg = async uri => {
  const image = await Images.loadFromFileAsync(convertUriToPath(uri));
  const path = await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
  return `file://${convertUriToPath(path)}`;
};

const convertPhoto = async (
  { uri, type, width, height },
  keepsTransparency,
) => {
  if (keepsTransparency && type === 'image/png') {
    return { uri, contentType: type, width, height };
  }
  return {
    uri: JPEG_TYPES.includes(type) ? uri : await convertToJpeg(uri),
    contentType: 'image/jpeg',
    width,
    height,
  };
};

/** The system's picker needs no permission. Each `uri` is a temporary copy. */
export default {
  /**
   * Resolves to `{ uri, contentType, width, height }` for each photo, or to [] when cancelled.
   * Photos are JPEG, except that `keepsTransparency` leaves a PNG as it is.
   */
  pickPhotos: async ({
    maxCount = 1,
    maxDimension = 2048,
    keepsTransparency = false,
  } = {}) => {
    const assets = await pickAssets({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: JPEG_QUALITY / 100,
    });
    // Before Android 13 the picker does not enforce selectionLimit.
    return Promise.all(
      assets
        .slice(0, maxCount)
        .map(asset => convertPhoto(asset, keepsTransparency)),
    );
  },

  /** Resolves to `{ uri, contentType, bytes, durationSeconds }`, or to null when cancelled. */
  pickVideo: async () => {
    const [asset] = await pickAssets({ mediaType: 'video' });
    return asset
      ? {
          uri: asset.uri,
          contentType: asset.type,
          bytes: asset.fileSize,
          durationSeconds: asset.duration,
        }
      : null;
  },
};
