import { createSlice } from '@reduxjs/toolkit';
import { selectCachedData } from './cachesSlice';
import { userDataLoaded } from './lifecycleActions';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** @type {'starting' | 'startFailed' | 'signedOut' | 'signedIn' | 'licenceExpired'} */
    status: 'starting',
    errorCode: null,
  },
  reducers: {
    sessionStatusChanged: (_, { payload }) => ({ errorCode: null, ...payload }),
  },
  extraReducers: builder => {
    builder.addCase(userDataLoaded, (_, { payload }) => ({
      status: payload.caches.licence?.data.isExpired
        ? 'licenceExpired'
        : 'signedIn',
      errorCode: null,
    }));
  },
});

export const { sessionStatusChanged } = sessionSlice.actions;

export const selectSessionStatus = state => state.session.status;
export const selectSessionErrorCode = state => state.session.errorCode;
export const selectUser = state => selectCachedData(state, 'session')?.user;
export const selectOrganisation = state =>
  selectCachedData(state, 'session')?.organisation;

export default sessionSlice;
