import axios from 'axios';
import { classifyRequestError, createUnexpectedResponseError } from './errors';

const REQUEST_TIMEOUT_MS = 30000;
const NO_CONTENT = 204;
const NOT_MODIFIED = 304;

const requireJsonBody = response => {
  const hasBody = ![NO_CONTENT, NOT_MODIFIED].includes(response.status);
  if (
    hasBody &&
    (typeof response.data !== 'object' || response.data === null)
  ) {
    throw createUnexpectedResponseError(`url=${response.config.url}`);
  }
  return response;
};

/** An axios instance whose every failure is an ApiError. `onError` observes failed requests. */
export const createApiClient = ({
  baseUrl,
  adapter,
  token,
  signal,
  onError,
}) => {
  const client = axios.create({
    baseURL: baseUrl,
    adapter,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: status =>
      (status >= 200 && status < 300) || status === NOT_MODIFIED,
  });

  client.interceptors.response.use(requireJsonBody, requestError => {
    const error = classifyRequestError(requestError);
    onError?.(error);
    throw error;
  });
  return client;
};

/** Returns the response's body, provided that it has `attribute`. A proxy may answer `{}`. */
export const getBodyWith = (attribute, response) => {
  if (response.data[attribute] === undefined) {
    throw createUnexpectedResponseError(
      `url=${response.config.url} lacks ${attribute}`,
    );
  }
  return response.data;
};

/** A conditional GET. Resolves to `{ etag, data }`, or to null when `etag` is still current. */
export const fetchIfChanged = async (
  api,
  { url, params, etag, requiredAttribute = 'items' },
) => {
  const response = await api.get(url, {
    params,
    headers: etag ? { 'If-None-Match': etag } : {},
  });
  if (etag && response.status === NOT_MODIFIED) {
    return null;
  }
  return {
    etag: response.headers.etag ?? null,
    data: getBodyWith(requiredAttribute, response),
  };
};
