import { createSelector } from '@reduxjs/toolkit';
import { normalizeForSearch } from '../../domain/text';
import { selectCachedItems } from '../cachesSlice';

const selectCachedPlaces = state => selectCachedItems(state, 'places');

// Hermes calls the platform for each localeCompare, which is too slow for 50,000 places.
const selectSortedPlaces = createSelector([selectCachedPlaces], places =>
  places
    .map(place => ({ place, key: normalizeForSearch(place.name) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ place }) => place),
);

/** The places that can be picked, by name. Each is `{ id, name, address, lat, lng }`. */
export const selectPlaces = createSelector([selectSortedPlaces], places =>
  places.filter(place => !place.isArchived),
);

export const selectArchivedPlaces = createSelector(
  [selectSortedPlaces],
  places => places.filter(place => place.isArchived),
);

/** Also finds an archived place. */
export const selectPlace = (state, id) =>
  selectCachedPlaces(state).find(place => place.id === id);
