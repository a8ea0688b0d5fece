import { getMediaDirectory } from '../../domain/filePaths';
import { parseMediaId } from '../../domain/media';

/**
 * Removes the media that belongs to none of `recordsById`. It runs only at the start and end of
 * a session, because an open form can hold media before its draft exists.
 */
export const removeOrphanedMedia = async (storage, recordsById) => {
  const { values: mediaById } = await storage.media.readAll();
  await storage.media.removeMany(
    Object.values(mediaById)
      .filter(media => !(media.submissionId in recordsById))
      .map(media => media.id),
  );

  // listIds includes unreadable entries, so their files stay.
  const mediaIds = new Set(await storage.media.listIds());
  const files = await storage.files.listFiles(
    getMediaDirectory(storage.userId),
  );
  await Promise.all(
    files
      .filter(({ name }) => !mediaIds.has(parseMediaId(name)))
      .map(({ path }) => storage.files.removePath(path)),
  );
};
