import { v4 as generateUuid } from 'uuid';
import { buildUser } from '../../testing/builders';
import {
  buildErrorResponse,
  buildPageResponse,
  buildResponse,
} from '../responses';

const buildUserDetail = user => ({
  lastSignedInAt: null,
  deviceCount: 0,
  apiKeyCount: 0,
  ...user,
});

const findById = (items, [itemId]) => items.find(({ id }) => id === itemId);

export default {
  'GET /directory': ({ data }) => buildPageResponse(data.users),

  'GET /groups': ({ data }) => buildPageResponse(data.groups),

  'GET /groups/{group_id}': ({ data, pathParams }) =>
    buildResponse(findById(data.groups, pathParams)),

  'POST /groups': ({ data, user, body }) => {
    const group = {
      ...body,
      id: generateUuid(),
      orgId: user.orgId,
      memberCount: body.memberIds.length,
      exclusiveTemplateNames: [],
    };
    data.groups.push(group);
    return { status: 201, data: group };
  },

  'PATCH /groups/{group_id}': ({ data, pathParams, body }) => {
    const { addedMemberIds = [], removedMemberIds = [], ...changes } = body;
    const group = findById(data.groups, pathParams);
    const memberIds = [...group.memberIds, ...addedMemberIds].filter(
      id => !removedMemberIds.includes(id),
    );
    return buildResponse(
      Object.assign(group, changes, {
        memberIds,
        memberCount: memberIds.length,
      }),
    );
  },

  'DELETE /groups/{group_id}': ({ data, pathParams: [groupId] }) => {
    data.groups = data.groups.filter(({ id }) => id !== groupId);
    return { status: 204 };
  },

  'GET /users': ({ data }) =>
    buildPageResponse(data.users.map(buildUserDetail)),

  'POST /users': ({ data, body }) => {
    if (data.users.some(({ email }) => email === body.email)) {
      return buildErrorResponse(409, 'email_taken', { email: 'taken' });
    }
    const user = buildUser(body);
    data.users.push(user);
    return { status: 201, data: buildUserDetail(user) };
  },

  'GET /users/{user_id}': ({ data, pathParams }) =>
    buildResponse(buildUserDetail(findById(data.users, pathParams))),

  'PATCH /users/{user_id}': ({ data, pathParams, body }) =>
    buildResponse(
      buildUserDetail(Object.assign(findById(data.users, pathParams), body)),
    ),

  'PATCH /profile': ({ user, body }) =>
    buildResponse(Object.assign(user, body)),

  'GET /api-keys': ({ data }) => buildPageResponse(data.apiKeys),

  'POST /api-keys': ({ data, user, body }) => {
    const key = `wpk_${generateUuid()}`;
    const apiKey = {
      ...body,
      id: generateUuid(),
      orgId: user.orgId,
      lastCharacters: key.slice(-4),
      effectiveRights: body.rights,
      createdBy: user.id,
      creatorName: user.displayName,
      isCreatorActive: true,
      createdAt: new Date().toISOString(),
      lastUsedAt: null,
      revoked: false,
    };
    data.apiKeys.push(apiKey);
    return { status: 201, data: { ...apiKey, key } };
  },

  'DELETE /api-keys/{api_key_id}': ({ data, pathParams }) => {
    findById(data.apiKeys, pathParams).revoked = true;
    return { status: 204 };
  },
};
