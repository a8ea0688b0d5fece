import { normalizeForSearch } from '../text';
import { getDistanceMeters, METERS_PER_LATITUDE_DEGREE } from './distances';

const NEARBY_RADIUS_METERS = 5000;

/** The places within 5 km of `position`, nearest first. */
export const findNearbyPlaces = (places, position) =>
  places
    // This runs for every fix, so a subtraction first discards most of a long list.
    .filter(
      ({ lat }) =>
        Math.abs(lat - position.lat) * METERS_PER_LATITUDE_DEGREE <=
        NEARBY_RADIUS_METERS,
    )
    .map(place => ({ place, distance: getDistanceMeters(position, place) }))
    .filter(({ distance }) => distance <= NEARBY_RADIUS_METERS)
    .sort((first, second) => first.distance - second.distance)
    .map(({ place }) => place);

// Normalising every place again would delay each keystroke.
const searchTextsByPlace = new WeakMap();

const getSearchText = place => {
  if (!searchTextsByPlace.has(place)) {
    const text = normalizeForSearch(`${place.name} ${place.address}`);
    searchTextsByPlace.set(place, text);
  }
  return searchTextsByPlace.get(place);
};

/** The places whose name and address contain every word of `query`. */
export const searchPlaces = (places, query) => {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  return places.filter(place =>
    words.every(word => getSearchText(place).includes(word)),
  );
};
