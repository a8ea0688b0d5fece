import { buildLayout, listAnswers } from '../domain/forms/layout';
import { listMediaItems } from '../domain/forms/mediaItems';
import { isImageKind } from '../domain/media';
import { loadMediaUri } from '../sync/media/mediaUris';
import { createUserThunk } from '../sync/userScope';
import { waitWithTimeout } from '../sync/waitWithTimeout';
import { consumeTemporaryFile } from './temporaryFiles';

// Over 400 dpi at a photo's printed size.
const MAX_PHOTO_SIDE = 1000;
export const DOWNLOAD_TIMEOUT_MS = 5000;

const findVariantUri = (scope, request) => {
  const uri = scope.dispatch(loadMediaUri(request)).catch(() => null);
  return Promise.race([uri, waitWithTimeout(uri, DOWNLOAD_TIMEOUT_MS)]);
};

/** Adds the file's `uri`, if any. Of a record that it has only displayed, the phone has thumbnails. */
const locatePicture = async (scope, { item, kind }) => {
  const uri =
    (await findVariantUri(scope, { item, kind, variant: 'content' })) ??
    (await findVariantUri(scope, { item, kind, variant: 'thumbnail' }));
  return { item, kind, uri };
};

const readDataUri = async (scope, { kind, uri }) => {
  const { files, images } = scope.device;
  if (!uri) {
    return null;
  }
  // A signature is small, and as a JPEG its transparent pixels would be black.
  if (kind === 'signature') {
    return `data:image/png;base64,${await files.readBase64(uri)}`;
  }

  const resizedUri = await images.resizeImage(uri, MAX_PHOTO_SIDE);
  const base64 = await consumeTemporaryFile(
    scope,
    resizedUri,
    files.readBase64,
  );
  return `data:image/jpeg;base64,${base64}`;
};

/** Looks for the file again after a failure, because it moves to the cache when its record syncs. */
const readPicture = (scope, picture) =>
  readDataUri(scope, picture)
    .catch(async () => readDataUri(scope, await locatePicture(scope, picture)))
    .catch(() => null);

/**
 * Resolves to `pictureUris`, the data URI of each photo and signature by media id, and
 * `missingCount`, the number that the phone can neither download nor read.
 */
export const loadPictures = createUserThunk(
  async (scope, { submission, version }) => {
    const answers = listAnswers(buildLayout(version.fields), submission.values);
    const pictures = await Promise.all(
      listMediaItems(answers)
        .filter(({ kind }) => isImageKind(kind))
        .map(picture => locatePicture(scope, picture)),
    );

    const pictureUris = new Map();
    // One at a time, because a decoded photo takes tens of megabytes.
    for (const picture of pictures) {
      pictureUris.set(picture.item.mediaId, await readPicture(scope, picture));
    }
    const missingCount = [...pictureUris.values()].filter(uri => !uri).length;
    return { pictureUris, missingCount };
  },
);
