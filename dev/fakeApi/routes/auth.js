import { v4 as generateUuid } from 'uuid';
import { buildErrorResponse, buildResponse } from '../responses';

export const PUBLIC_ROUTES = ['POST /auth/start', 'POST /auth/verify'];

export default {
  'POST /auth/start': ({ data, body }) => {
    data.codesByEmail.set(
      body.email,
      String(Math.floor(Math.random() * 1e6)).padStart(6, '0'),
    );
    return buildResponse({ expiresInSeconds: 600 });
  },

  'POST /auth/verify': ({ data, body }) => {
    const user = data.users.find(({ email }) => email === body.email);
    if (!user || data.codesByEmail.get(body.email) !== body.code) {
      return buildErrorResponse(401, 'invalid_code');
    }
    if (data.organisation.licenceStatus === 'expired') {
      return buildErrorResponse(403, 'licence_expired');
    }

    const token = generateUuid();
    data.usersByToken.set(token, user);
    return buildResponse({ token, user, organisation: data.organisation });
  },

  'GET /auth/session': ({ data, user }) =>
    buildResponse({ user, organisation: data.organisation }),

  'DELETE /auth/session': ({ data, token }) => {
    data.usersByToken.delete(token);
    return { status: 204, data: '' };
  },
};
