import { getDistanceMeters } from './distances';

const ON_SITE_RADIUS_METERS = 150;

/** A location field's value from a GPS `position`, a `place`, or both. */
export const buildLocationValue = ({ position, place }) => {
  const placeSnapshot = place && { placeId: place.id, placeName: place.name };
  if (!position) {
    return {
      lat: place.lat,
      lng: place.lng,
      capturedAt: new Date().toISOString(),
      captureSource: 'place',
      ...placeSnapshot,
    };
  }
  return {
    ...position,
    captureSource: 'gps',
    ...placeSnapshot,
    ...(place && { placeDistanceMeters: getDistanceMeters(position, place) }),
  };
};

/**
 * What a location value shows about presence at its place: mocked, noFix, onSite, offSite,
 * uncertain (the accuracy circle crosses the site's boundary), or null without a place.
 */
export const classifyPresence = location => {
  const { isMocked, captureSource, placeDistanceMeters: distance } = location;
  const accuracy = location.accuracyMeters ?? 0;

  if (isMocked) {
    return 'mocked';
  }
  if (captureSource === 'place') {
    return 'noFix';
  }
  if (typeof distance !== 'number') {
    return null;
  }
  if (distance + accuracy <= ON_SITE_RADIUS_METERS) {
    return 'onSite';
  }
  return distance - accuracy > ON_SITE_RADIUS_METERS ? 'offSite' : 'uncertain';
};

export const isAtPlace = (position, place) =>
  classifyPresence({
    accuracyMeters: position.accuracyMeters,
    placeDistanceMeters: getDistanceMeters(position, place),
  }) === 'onSite';
