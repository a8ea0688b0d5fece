import { v4 as generateUuid } from 'uuid';
import {
  buildErrorResponse,
  buildPageResponse,
  buildResponse,
} from '../responses';

export const PUBLIC_ROUTES = [
  'POST /auth/start',
  'POST /auth/verify',
  'POST /auth/passkey/start',
  'POST /auth/passkey/verify',
];

const createSession = (data, user) => {
  if (data.organisation.licenceStatus === 'expired') {
    return buildErrorResponse(403, 'licence_expired');
  }

  const token = generateUuid();
  data.usersByToken.set(token, user);
  return buildResponse({ token, user, organisation: data.organisation });
};

const buildOptionsResponse = () =>
  buildResponse({ publicKey: { challenge: generateUuid() } });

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
    return createSession(data, user);
  },

  'POST /auth/passkey/start': buildOptionsResponse,

  'POST /auth/passkey/verify': ({ data, body }) => {
    const user = data.users.find(({ email }) => email === body.email);
    const passkey = data.passkeys.find(({ id }) => id === body.credential.id);
    return user && passkey?.userId === user.id
      ? createSession(data, user)
      : buildErrorResponse(401, 'invalid_passkey');
  },

  'GET /passkeys': ({ data, user }) =>
    buildPageResponse(data.passkeys.filter(({ userId }) => userId === user.id)),

  'POST /passkeys/start': buildOptionsResponse,

  'POST /passkeys': ({ data, user, body }) => {
    const passkey = {
      id: body.credential.id,
      userId: user.id,
      label: body.label,
      createdAt: new Date().toISOString(),
      lastUsedAt: null,
    };
    data.passkeys.push(passkey);
    return { status: 201, data: passkey };
  },

  'GET /auth/session': ({ data, user }) =>
    buildResponse({ user, organisation: data.organisation }),

  'DELETE /auth/session': ({ data, token }) => {
    data.usersByToken.delete(token);
    return { status: 204, data: '' };
  },
};
