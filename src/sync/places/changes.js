import * as placesApi from '../../api/places';
import { updateCache } from '../caches';
import { createUserThunk } from '../userScope';

/** Sends a change, then puts the returned place in the cache so that every list shows it at once. */
const createPlaceThunk = sendRequest =>
  createUserThunk(async (scope, argument) => {
    const place = await sendRequest(scope.api, argument);
    await updateCache(scope, 'places', ({ items } = { items: [] }) => ({
      items: [...items.filter(({ id }) => id !== place.id), place],
    }));
    return place;
  });

export const createPlace = createPlaceThunk(placesApi.createPlace);
export const updatePlace = createPlaceThunk(placesApi.updatePlace);
export const archivePlace = createPlaceThunk(placesApi.archivePlace);
export const restorePlace = createPlaceThunk(placesApi.restorePlace);
