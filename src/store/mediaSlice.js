import { createSlice } from '@reduxjs/toolkit';
import { userDataLoaded } from './lifecycleActions';

/** The media of drafts and unsent records, by id. domain/media.js describes an entry. */
const mediaSlice = createSlice({
  name: 'media',
  initialState: {},
  reducers: {
    mediaStored: (state, { payload: mediaById }) => {
      Object.assign(state, mediaById);
    },
    mediaRemoved: (state, { payload: ids }) => {
      ids.forEach(id => delete state[id]);
    },
    uploadProgressed: (state, { payload: { id, receivedBytes } }) => {
      const media = state[id];
      if (media) {
        media.receivedBytes = receivedBytes;
        media.maxReceivedBytes = Math.max(
          media.maxReceivedBytes,
          receivedBytes,
        );
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(userDataLoaded, (_, { payload }) => payload.media);
  },
});

export const { mediaStored, mediaRemoved, uploadProgressed } =
  mediaSlice.actions;

export const selectLocalMediaById = state => state.media;
export const selectLocalMedia = (state, id) => state.media[id];

export default mediaSlice;
