import { getDistance } from 'geolib';

export const METERS_PER_LATITUDE_DEGREE = 111000;

const toPoint = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** Whole metres between two objects that have `lat` and `lng`. */
export const getDistanceMeters = (from, to) =>
  getDistance(toPoint(from), toPoint(to));
