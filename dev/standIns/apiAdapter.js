import axios, { AxiosError } from 'axios';
import { getSimulation } from './simulation';

const sendWithXhr = axios.getAdapter('xhr');

const requireConnection = config => {
  const { isOffline, isServerUnreachable } = getSimulation();
  if (isOffline || isServerUnreachable) {
    throw new AxiosError(
      'simulated network error',
      AxiosError.ERR_NETWORK,
      config,
    );
  }
};

/** The browser's transport. Going offline during a request loses its response. */
const sendRequest = async config => {
  requireConnection(config);
  const response = await sendWithXhr(config);
  requireConnection(config);
  return response;
};

export default sendRequest;
