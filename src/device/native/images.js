import { read } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { Images } from 'react-native-nitro-image';
import { getUprightTransform } from '../../domain/exifOrientation';
import { limitImageSize } from '../../domain/imageSize';
import { convertUriToPath } from './files';

const JPEG_QUALITY = 85;
// An EXIF segment holds at most 64 KiB and follows at most a JFIF segment of the same size.
const EXIF_SEARCH_BYTES = 128 * 1024;

const saveJpeg = async image =>
  `file://${await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY)}`;

const applyExifOrientation = async (image, path) => {
  const { degrees, isMirrored } = getUprightTransform(
    toByteArray(await read(path, EXIF_SEARCH_BYTES, 0, 'base64')),
  );
  const rotated = degrees === 0 ? image : await image.rotateAsync(degrees);
  return isMirrored ? rotated.mirrorHorizontallyAsync() : rotated;
};

/** The result is upright, has no metadata, and is at most `maxSide` pixels on its long side. */
const resizeImage = async (uri, maxSide) => {
  const path = convertUriToPath(uri);
  const image = await Images.loadFromFileAsync(path);
  const { width, height } = limitImageSize(image, maxSide);
  const resized = await image.resizeAsync(width, height);

  // UIImage applies the EXIF orientation when it draws. Android's BitmapFactory ignores it.
  return saveJpeg(
    Platform.OS === 'android'
      ? await applyExifOrientation(resized, path)
      : resized,
  );
};

/** Each function takes file URIs and resolves to the URI of a new temporary JPEG. */
export default {
  resizeImage,

  /** Stretches the transparent image at `overlayUri` over the image at `uri`. */
  overlayImage: async (uri, overlayUri) => {
    const image = await Images.loadFromFileAsync(convertUriToPath(uri));
    const overlay = await Images.loadFromFileAsync(
      convertUriToPath(overlayUri),
    );
    return saveJpeg(
      await image.renderIntoAsync(overlay, 0, 0, image.width, image.height),
    );
  },

  createVideoPoster: async (uri, maxSide) => {
    // On iOS the library takes and returns paths. On Android it takes and returns URIs.
    const isIos = Platform.OS === 'ios';
    const { path } = await createThumbnail({
      url: isIos ? convertUriToPath(uri) : uri,
      format: 'jpeg',
      maxWidth: maxSide,
      maxHeight: maxSide,
    });
    // On iOS it also ignores maxWidth and maxHeight for a local file.
    return isIos ? resizeImage(path, maxSide) : path;
  },
};
