import Ajv from 'ajv/dist/2020';
import { Buffer } from 'node:buffer';
import openApi from '../../server/openapi.json';

const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(
  openApi,
  'openapi',
);

/** Violations of openapi.json by the app or the fake. The Jest set-up fails a test that causes one. */
export const contractViolations = [];

const escapePointerSegment = segment =>
  encodeURIComponent(segment.replaceAll('/', '~1'));

const checkBody = (routeKey, location, body) => {
  const [method, path] = routeKey.split(' ');
  const segments = [
    'paths',
    path,
    method.toLowerCase(),
    ...location,
    'content',
    'application/json',
    'schema',
  ];
  const validateBody = ajv.getSchema(
    `openapi#/${segments.map(escapePointerSegment).join('/')}`,
  );

  if (!validateBody) {
    contractViolations.push(
      `${routeKey}: openapi.json has no ${location.join('.')}`,
    );
  } else if (!validateBody(body)) {
    contractViolations.push(
      `${routeKey} ${location.join('.')}: ${ajv.errorsText(validateBody.errors)}`,
    );
  }
};

export const checkRequestBody = (routeKey, body) =>
  checkBody(routeKey, ['requestBody'], body);

/** A route answers with a file by giving a Buffer as its `data`. */
export const checkResponse = (routeKey, { status, data }) => {
  if (status !== 204 && !Buffer.isBuffer(data)) {
    checkBody(
      routeKey,
      ['responses', status >= 400 ? '4XX' : String(status)],
      data,
    );
  }
};
