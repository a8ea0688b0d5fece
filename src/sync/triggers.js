import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import {
  connectivityChanged,
  selectIsOnline,
} from '../store/connectivitySlice';
import { selectSessionStatus } from '../store/sessionSlice';
import { restoreSession } from './session';
import { synchronizeAll, synchronizeDueWork, syncNow } from './synchronize';
import { createUserThunk } from './userScope';

const REFRESH_INTERVAL_MS = 60000;

export const selectHasUser = state =>
  ['signedIn', 'licenceExpired'].includes(selectSessionStatus(state));

/** Mirrors connectivity into Redux and RTK Query, and syncs on each change. Returns its stopper. */
export const watchConnectivity =
  () =>
  (dispatch, getState, { device }) =>
    setupListeners(dispatch, (_, { onOnline, onOffline }) =>
      device.connectivity.subscribe(connectivity => {
        const previous = getState().connectivity;
        if (
          connectivity.isOnline === previous.isOnline &&
          connectivity.isWifi === previous.isWifi
        ) {
          return;
        }

        dispatch(connectivityChanged(connectivity));
        dispatch(connectivity.isOnline ? onOnline() : onOffline());
        if (selectIsOnline(getState()) && selectHasUser(getState())) {
          dispatch(syncNow());
        }
      }),
    );

export const startApp =
  () =>
  async (dispatch, _, { device }) => {
    dispatch(connectivityChanged(await device.connectivity.getStatus()));
    await dispatch(restoreSession());
  };

/** Syncs now, on each return to the foreground, and every minute there. Returns its stopper. */
export const startForegroundSync = createUserThunk(scope => {
  const interval = setInterval(() => {
    if (AppState.currentState !== 'background') {
      synchronizeDueWork(scope);
    }
  }, REFRESH_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      synchronizeAll(scope);
    }
  });
  synchronizeAll(scope);

  return () => {
    clearInterval(interval);
    subscription.remove();
  };
});

/** The background fetch task. On Android it can run without any screen. */
export const syncInBackground = () => async (dispatch, getState) => {
  await dispatch(startApp());
  if (selectHasUser(getState())) {
    await dispatch(syncNow());
  }
};
