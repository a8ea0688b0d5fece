import { AxiosError } from 'axios';
import { buildOrganisation } from '../testing/builders';
import { getRequestLine, handleRequest } from './handleRequest';

export const throwNetworkError = () => {
  throw new AxiosError('simulated network error', AxiosError.ERR_NETWORK);
};

/** An in-memory API for Jest: the server's routes, error shape and replay behaviour, and no other rules. */
export const createFakeApi = () => {
  const data = {
    organisation: buildOrganisation(),
    users: [],
    usersByToken: new Map(),
    codesByEmail: new Map(),
    templates: [],
    templateVersions: [],
    submissionsById: new Map(),
    revisions: [],
    mediaById: new Map(),
    apiKeys: [],
    groups: [],
    notifications: [],
    passkeys: [],
    places: [],
    reports: [],
    tasks: [],
    widgets: [],
    // Error responses for the writes of single submissions.
    rejectionsById: new Map(),
  };
  const requestLines = [];
  let interceptors = [];

  const sendRequest = async config => {
    const requestLine = getRequestLine(config);
    requestLines.push(requestLine);
    const respondNormally = () =>
      JSON.parse(JSON.stringify(handleRequest(data, config)));
    const interceptor = interceptors.findLast(({ prefix }) =>
      requestLine.startsWith(prefix),
    );

    const result = await (interceptor
      ? interceptor.handleRequest(respondNormally, config)
      : respondNormally());
    const response = { headers: {}, config, ...result };
    if (!config.validateStatus(response.status)) {
      throw new AxiosError(
        `status=${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };

  return {
    data,
    adapter: sendRequest,
    countRequests: prefix =>
      requestLines.filter(line => line.startsWith(prefix)).length,

    /**
     * Answers the requests whose "METHOD /path" starts with `prefix` with
     * `handler(respondNormally, config)`. Returns the function that removes the interceptor.
     */
    interceptRequests: (prefix, handler) => {
      const interceptor = { prefix, handleRequest: handler };
      interceptors.push(interceptor);
      return () => {
        interceptors = interceptors.filter(other => other !== interceptor);
      };
    },
  };
};
