import { createSlice } from '@reduxjs/toolkit';

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, isWifi: false },
  reducers: {
    connectivityChanged: (_, { payload }) => payload,
  },
});

export const { connectivityChanged } = connectivitySlice.actions;

export const selectIsOnline = state => state.connectivity.isOnline;

export default connectivitySlice;
