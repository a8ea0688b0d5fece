import { createHash } from 'node:crypto';
import {
  checkRequestBody,
  checkResponse,
  contractViolations,
} from './contract';
import { buildErrorResponse } from './responses';
import ROUTES from './routes';
import { PUBLIC_ROUTES } from './routes/auth';

const ROUTE_PATTERNS = Object.keys(ROUTES).map(routeKey => ({
  routeKey,
  pattern: new RegExp(`^${routeKey.replace(/\{\w+\}/g, '([^/]+)')}$`),
}));

const findAccessError = (routeKey, { data, user }) => {
  if (PUBLIC_ROUTES.includes(routeKey)) {
    return null;
  }
  if (!user) {
    return buildErrorResponse(401, 'unauthorized');
  }
  return data.organisation.licenceStatus === 'expired'
    ? buildErrorResponse(403, 'licence_expired')
    : null;
};

const applyEtag = (config, response) => {
  const etag = createHash('sha256')
    .update(JSON.stringify(response.data))
    .digest('hex');
  return config.headers['If-None-Match'] === etag
    ? { status: 304, data: '' }
    : { ...response, headers: { etag } };
};

export const getRequestLine = config =>
  `${config.method.toUpperCase()} ${config.url}`;

/** Answers an axios request config from `data`, with `{ status, data, headers }`. */
export const handleRequest = (data, config) => {
  const requestLine = getRequestLine(config);
  const route = ROUTE_PATTERNS.find(({ pattern }) => pattern.test(requestLine));
  if (!route) {
    contractViolations.push(`the fake API has no route for ${requestLine}`);
    return buildErrorResponse(404, 'not_found');
  }

  const isJson = typeof config.data === 'string';
  const token = config.headers.Authorization?.replace('Bearer ', '');
  const request = {
    data,
    token,
    user: data.usersByToken.get(token),
    body: isJson ? JSON.parse(config.data) : config.data,
    query: config.params ?? {},
    pathParams: route.pattern.exec(requestLine).slice(1),
  };
  if (isJson) {
    checkRequestBody(route.routeKey, request.body);
  }

  const response =
    findAccessError(route.routeKey, request) ?? ROUTES[route.routeKey](request);
  checkResponse(route.routeKey, response);
  return config.method === 'get' && response.status === 200
    ? applyEtag(config, response)
    : response;
};
