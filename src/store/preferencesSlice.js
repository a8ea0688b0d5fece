import { createSlice } from '@reduxjs/toolkit';

/** Settings of the phone. They survive sign-out. */
const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { lastEmail: '' },
  reducers: {
    preferencesUpdated: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { preferencesUpdated } = preferencesSlice.actions;

export const savePreferences = changes => async (dispatch, _, services) => {
  await services.deviceStorage.preferences.writeMany(changes);
  dispatch(preferencesUpdated(changes));
};

export const selectPreferences = state => state.preferences;

export default preferencesSlice;
