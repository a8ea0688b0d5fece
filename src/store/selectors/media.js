import { weakMapMemoize } from '@reduxjs/toolkit';
import { buildLayout, listQuestions } from '../../domain/forms/layout';
import { listMediaItems } from '../../domain/forms/mediaItems';
import { sumRemainingBytes } from '../../domain/media';
import { selectLocalMedia } from '../mediaSlice';
import { selectPreferences } from '../preferencesSlice';
import { selectQueuedRecords } from '../queueSlice';
import { selectTemplateVersion } from '../templateVersionsSlice';

const NO_REFERENCES = [];

const getLayout = weakMapMemoize(buildLayout);

const listReferences = weakMapMemoize((fields, values) =>
  listQuestions(getLayout(fields), values).flatMap(question =>
    listMediaItems([question]).map(reference => ({
      ...reference,
      label: question.field.label,
    })),
  ),
);

/** Returns `{ item, kind, path, label }` for each media item that a local record writes. */
export const selectMediaReferences = (state, record) => {
  const version =
    record.operation === 'saveSubmission' &&
    selectTemplateVersion(state, record);
  return version
    ? listReferences(version.fields, record.values)
    : NO_REFERENCES;
};

/** The record's LocalMedia, in form order. Media of an earlier, synced revision has none. */
export const selectRecordMedia = (state, record) =>
  [
    ...new Set(
      selectMediaReferences(state, record).map(({ item }) =>
        selectLocalMedia(state, item.mediaId),
      ),
    ),
  ].filter(Boolean);

export const selectPendingMedia = (state, record) =>
  selectRecordMedia(state, record).filter(media => !media.uploaded);

export const selectRequiresWifiForVideos = state =>
  Boolean(selectPreferences(state).requiresWifiForVideos);

export const selectIsAwaitingWifi = (state, media) =>
  media.kind === 'video' &&
  selectRequiresWifiForVideos(state) &&
  !state.connectivity.isWifi;

export const selectUploadableMedia = (state, record) =>
  selectPendingMedia(state, record).filter(
    media => !selectIsAwaitingWifi(state, media),
  );

export const selectQueuedBytes = state =>
  sumRemainingBytes(
    selectQueuedRecords(state).flatMap(record =>
      selectRecordMedia(state, record),
    ),
  );
