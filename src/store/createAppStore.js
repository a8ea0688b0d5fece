import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { createApiClient } from '../api/client';
import cachesSlice from './cachesSlice';
import connectivitySlice from './connectivitySlice';
import { userDataCleared } from './lifecycleActions';
import mediaSlice from './mediaSlice';
import { onlineApi } from './onlineApi';
import preferencesSlice from './preferencesSlice';
import queueSlice from './queueSlice';
import refreshSlice from './refreshSlice';
import sessionSlice from './sessionSlice';
import templateVersionsSlice from './templateVersionsSlice';

const reduceSlices = combineSlices(
  cachesSlice,
  connectivitySlice,
  mediaSlice,
  onlineApi,
  preferencesSlice,
  queueSlice,
  refreshSlice,
  sessionSlice,
  templateVersionsSlice,
);

const reduceRoot = (state, action) => {
  if (!userDataCleared.match(action)) {
    return reduceSlices(state, action);
  }
  const { connectivity, preferences, session } = state;
  return reduceSlices({ connectivity, preferences, session }, action);
};

/** `apiAdapter` replaces axios's transport. */
export const createAppStore = ({ device, apiBaseUrl, apiAdapter }) => {
  const services = {
    device,
    apiBaseUrl,
    createApi: options =>
      createApiClient({ baseUrl: apiBaseUrl, adapter: apiAdapter, ...options }),
    sessionMutex: new Mutex(),
    // sync/session.js sets these two at start and at sign-in.
    deviceStorage: null,
    userScope: null,
  };

  return configureStore({
    reducer: reduceRoot,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(onlineApi.middleware),
  });
};
