import { useDevice } from '../../device/DeviceContext';
import AppError from '../../domain/AppError';
import { MAX_PHOTO_SIDE, MAX_THUMBNAIL_SIDE } from '../common/mediaSizes';
import useMediaAnswer from '../common/useMediaAnswer';

const throwProcessingError = cause => {
  throw new AppError('photo_processing_failed', cause.message, { cause });
};

/** useMediaAnswer with the operations on photos. */
const usePhotoAnswer = inputProps => {
  const { images } = useDevice();
  const answer = useMediaAnswer(inputProps);

  const resizeImage = (uri, maxSide) =>
    images.resizeImage(uri, maxSide).catch(throwProcessingError);

  const storeJpeg = async uri =>
    answer.storeFile({
      uri,
      thumbnailUri: await resizeImage(uri, MAX_THUMBNAIL_SIDE),
      contentType: 'image/jpeg',
    });

  return {
    ...answer,

    /** Resolves to the item for the image at `uri`, with `details` such as its position. */
    storePhoto: async ({ uri, ...details }) => ({
      ...(await storeJpeg(await resizeImage(uri, MAX_PHOTO_SIDE))),
      ...details,
    }),

    /** Stored media never changes, so the result is a new file that keeps the details of `item`. */
    annotatePhoto: async (item, { uri, overlayUri }) => {
      const file = await storeJpeg(
        await images.overlayImage(uri, overlayUri).catch(throwProcessingError),
      );
      await answer.replaceItem(item, { ...item, ...file, isAnnotated: true });
    },

    setCaption: (item, caption) => answer.updateItem(item, { caption }),
  };
};

export default usePhotoAnswer;
