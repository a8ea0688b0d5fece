import { createSlice } from '@reduxjs/toolkit';
import { selectCachedData } from './cachesSlice';

const refreshSlice = createSlice({
  name: 'refresh',
  initialState: { errorCode: null },
  reducers: {
    refreshFinished: (state, { payload }) => {
      state.errorCode = payload.errorCode;
    },
  },
});

export const { refreshFinished } = refreshSlice.actions;

export const selectRefreshErrorCode = state => state.refresh.errorCode;
export const selectLastRefreshedAt = state =>
  selectCachedData(state, 'lastRefreshedAt');

export default refreshSlice;
