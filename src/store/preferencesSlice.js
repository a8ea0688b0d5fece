import { createSlice } from '@reduxjs/toolkit';

export const THEME_MODES = ['system', 'light', 'dark'];

/** Settings of the phone. They survive sign-out. */
const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { lastEmail: '', themeMode: 'system', brand: null },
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
export const selectThemeMode = state => state.preferences.themeMode;

/** Calls `onChange(themeMode)` whenever the mode changes. Returns the function that stops it. */
export const watchThemeMode = (store, onChange) => {
  let previousMode = selectThemeMode(store.getState());

  return store.subscribe(() => {
    const themeMode = selectThemeMode(store.getState());
    if (themeMode !== previousMode) {
      previousMode = themeMode;
      onChange(themeMode);
    }
  });
};

export default preferencesSlice;
