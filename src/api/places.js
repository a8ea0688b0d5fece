import { fetchIfChanged, getBodyWith } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PAGE_SIZE = 5000;

export const PLACE_IMPORT_URL = '/places/import';

/** @returns {Promise<Schemas['PlaceRead'][]>} */
const listAllPlaces = async api => {
  // A place that is renamed between two requests can be on two pages.
  const placesById = new Map();
  let cursor;
  do {
    const params = { includeArchived: true, limit: PAGE_SIZE, cursor };
    const page = getBodyWith('items', await api.get('/places', { params }));
    page.items.forEach(place => placesById.set(place.id, place));
    cursor = page.nextCursor;
  } while (cursor);
  return [...placesById.values()];
};

/** The list can span many pages, so the conditional request is for its revision. */
export const fetchPlaces = async (api, { etag }) => {
  const revisionEntry = await fetchIfChanged(api, {
    url: '/places/revision',
    etag,
    requiredAttribute: 'revision',
  });
  if (!revisionEntry) {
    return null;
  }
  return {
    etag: revisionEntry.etag,
    data: { items: await listAllPlaces(api) },
  };
};

/**
 * @param {Schemas['PlaceWrite']} body
 * @returns {Promise<Schemas['PlaceRead']>}
 */
export const createPlace = async (api, body) =>
  getBodyWith('id', await api.post('/places', body));

/** @returns {Promise<Schemas['PlaceRead']>} */
export const updatePlace = async (api, { id, ...body }) =>
  getBodyWith('id', await api.put(`/places/${id}`, body));

/** @returns {Promise<Schemas['PlaceRead']>} */
export const archivePlace = async (api, id) =>
  getBodyWith('id', await api.post(`/places/${id}/archive`));

/** @returns {Promise<Schemas['PlaceRead']>} */
export const restorePlace = async (api, id) =>
  getBodyWith('id', await api.post(`/places/${id}/restore`));
