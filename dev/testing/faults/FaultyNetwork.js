import { AxiosError } from 'axios';
import { throwNetworkError } from '../../fakeApi';
import { buildErrorResponse } from '../../fakeApi/responses';
import { waitForDelay } from '../TestPhone';

const LATENCY_MS = 10;

const buildSignInPage = status => ({ status, data: '<html>Wi-Fi</html>' });

/** Handlers for the fake API's interceptRequests. */
export const NETWORK_FAULTS = {
  lostRequest: throwNetworkError,
  lostResponse: respondNormally => {
    respondNormally();
    throwNetworkError();
  },
  timeout: async (respondNormally, config) => {
    respondNormally();
    await waitForDelay(config.timeout);
    throw new AxiosError('simulated timeout', AxiosError.ECONNABORTED);
  },
  lateRequest: respondNormally => {
    setTimeout(respondNormally, 2000);
    throwNetworkError();
  },
  slowResponse: async respondNormally => {
    const response = respondNormally();
    await waitForDelay(2000);
    return response;
  },
  signInPage200: () => buildSignInPage(200),
  signInPage401: () => buildSignInPage(401),
  signInPage403: () => buildSignInPage(403),
  unavailable: () => buildErrorResponse(503, 'unavailable'),
};

/** Gives every request of the fake `api` a latency, so that user actions interleave with syncing. */
export default class FaultyNetwork {
  isOnline = true;
  requestCount = 0;
  faults = [];

  constructor(api) {
    api.interceptRequests('', async (respondNormally, config) => {
      this.requestCount += 1;
      await waitForDelay(LATENCY_MS);
      this.requireConnection();
      const handleFault = this.takeFault(config);
      const response = await (handleFault
        ? handleFault(respondNormally, config)
        : respondNormally());
      await waitForDelay(LATENCY_MS);
      this.requireConnection();
      return response;
    });
  }

  /** Applies the fault `name` to the next `count` requests whose path starts with `pathPrefix`. */
  addFault({ name, pathPrefix, count }) {
    this.faults.push({ name, pathPrefix, count });
  }

  takeFault({ url }) {
    const fault = this.faults.find(
      ({ pathPrefix, count }) => count > 0 && url.startsWith(pathPrefix),
    );
    if (!fault) {
      return null;
    }
    fault.count -= 1;
    return NETWORK_FAULTS[fault.name];
  }

  requireConnection() {
    if (!this.isOnline) {
      throwNetworkError();
    }
  }
}
