import { Buffer } from 'node:buffer';
import { v4 as generateUuid } from 'uuid';
import { buildOrganisation } from '../../testing/builders';
import { buildErrorResponse, buildResponse } from '../responses';

const TIME_ZONES = [
  {
    id: 'Europe/London',
    city: 'London',
    country: 'United Kingdom',
    offsetMinutes: 0,
  },
  { id: 'Asia/Kolkata', city: 'Kolkata', country: 'India', offsetMinutes: 330 },
];

const buildLogoResponse = pngBase64 =>
  buildResponse({ pngBase64, aspectRatio: 1, isLight: false });

/** Applies an OrganisationUpdate to the fake API's `data`, as another admin's save does. */
export const updateOrganisation = (data, { logoBase64, ...attributes }) => {
  data.organisation = { ...data.organisation, ...attributes };
  if (logoBase64 !== undefined) {
    data.logoBase64 = logoBase64;
    data.organisation.logoUrl =
      logoBase64 && `/organisation/logo/content?version=${generateUuid()}`;
  }
};

export default {
  'GET /organisation': ({ data }) => buildResponse(data.organisation),

  'PATCH /organisation': ({ data, body }) => {
    updateOrganisation(data, body);
    return buildResponse(data.organisation);
  },

  'GET /organisation/branding-options': () =>
    buildResponse({
      timeZones: TIME_ZONES,
      defaultMenu: buildOrganisation().menu,
    }),

  'GET /organisation/logo': ({ data }) =>
    data.logoBase64
      ? buildLogoResponse(data.logoBase64)
      : buildErrorResponse(404, 'not_found'),

  'POST /organisation/logo/preview': ({ body }) =>
    buildLogoResponse(Buffer.from(body).toString('base64')),
};
