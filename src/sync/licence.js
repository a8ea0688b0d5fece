import {
  selectSessionStatus,
  sessionStatusChanged,
} from '../store/sessionSlice';
import { updateCache } from './caches';

const changeStatus = async (scope, { from, to }) => {
  if (selectSessionStatus(scope.getState()) === from) {
    scope.dispatch(sessionStatusChanged({ status: to }));
    // Stored, so that an offline restart does not bypass the licence screen.
    await updateCache(scope, 'licence', () => ({
      isExpired: to === 'licenceExpired',
    }));
  }
};

export const markLicenceExpired = scope =>
  changeStatus(scope, { from: 'signedIn', to: 'licenceExpired' });

export const markLicenceActive = scope =>
  changeStatus(scope, { from: 'licenceExpired', to: 'signedIn' });
