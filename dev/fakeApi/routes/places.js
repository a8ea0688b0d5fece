import { v4 as generateUuid } from 'uuid';
import { buildResponse } from '../responses';

const getRevision = place => place.revision ?? 1;

const changePlace = ({ data, pathParams: [placeId] }, changes) => {
  const place = data.places.find(({ id }) => id === placeId);
  return buildResponse(
    Object.assign(place, changes, { revision: getRevision(place) + 1 }),
  );
};

export default {
  'GET /places': ({ data, query: { cursor = 0, limit } }) => {
    const endIndex = Number(cursor) + limit;
    return buildResponse({
      items: data.places.slice(Number(cursor), endIndex),
      nextCursor: endIndex < data.places.length ? String(endIndex) : null,
    });
  },

  'GET /places/revision': ({ data }) =>
    buildResponse({
      revision: data.places.reduce((sum, place) => sum + getRevision(place), 0),
    }),

  'POST /places': ({ data, body }) => {
    const place = { ...body, id: generateUuid(), isArchived: false };
    data.places.push(place);
    return { status: 201, data: place };
  },

  'PUT /places/{place_id}': request => changePlace(request, request.body),

  'POST /places/{place_id}/archive': request =>
    changePlace(request, { isArchived: true }),

  'POST /places/{place_id}/restore': request =>
    changePlace(request, { isArchived: false }),
};
