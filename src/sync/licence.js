import { selectCachedData } from '../store/cachesSlice';
import {
  selectSessionStatus,
  sessionStatusChanged,
} from '../store/sessionSlice';
import { updateCache } from './caches';

const changeStatus = async (scope, { from, to }) => {
  if (selectSessionStatus(scope.getState()) === from) {
    scope.dispatch(sessionStatusChanged({ status: to }));
  }

  // Stored, so that an offline restart does not bypass the licence screen.
  const isExpired = to === 'licenceExpired';
  const storedLicence = selectCachedData(scope.getState(), 'licence');
  if (Boolean(storedLicence?.isExpired) !== isExpired) {
    await updateCache(scope, 'licence', () => ({ isExpired }));
  }
};

export const markLicenceExpired = scope =>
  changeStatus(scope, { from: 'signedIn', to: 'licenceExpired' });

export const markLicenceActive = scope =>
  changeStatus(scope, { from: 'licenceExpired', to: 'signedIn' });
