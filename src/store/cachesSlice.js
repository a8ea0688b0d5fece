import { createSlice } from '@reduxjs/toolkit';
import { userDataLoaded } from './lifecycleActions';

/** Replaceable copies of server data, by name. Each entry is `{ etag, data }`. */
const cachesSlice = createSlice({
  name: 'caches',
  initialState: {},
  reducers: {
    cacheUpdated: (state, { payload }) => ({
      ...state,
      [payload.name]: payload.entry,
    }),
  },
  extraReducers: builder => {
    builder.addCase(userDataLoaded, (_, { payload }) => payload.caches);
  },
});

export const { cacheUpdated } = cachesSlice.actions;

const NO_ITEMS = [];

export const selectCacheEntry = (state, name) => state.caches[name];
export const selectCachedData = (state, name) => state.caches[name]?.data;
export const selectCachedItems = (state, name) =>
  selectCachedData(state, name)?.items ?? NO_ITEMS;

export default cachesSlice;
