import { getDistance } from 'geolib';
import Supercluster from 'supercluster';
import { fitRegion } from '../location/regions';

// A cluster is `{ count, lat, lng, bounds }`, and bounds are `{ south, north, west, east }`.

const MIN_PIN_DISTANCE = 50;
const VIEWPORT_MARGIN_FACTOR = 1.5;
// GPS fixes at one site scatter by about this much.
const MAX_SITE_SPAN_METERS = 150;
const MAX_PAN_OFFSET_DEGREES = 20;
const MIN_MAP_LATITUDE = -85;
const WORLD_BOX = [-180, -90, 180, 90];

const listCorners = ({ bounds }) => [
  { lat: bounds.south, lng: bounds.west },
  { lat: bounds.north, lng: bounds.east },
];

export const fitClusters = clusters => fitRegion(clusters.flatMap(listCorners));

/** Whether zooming in would separate the cluster into different sites. */
export const isExpandable = cluster =>
  getDistance(...listCorners(cluster)) > MAX_SITE_SPAN_METERS;

/** A map shows more than `region` along one axis, unless their aspect ratios are equal. */
export const expandRegion = (region, { width, height }) => {
  const lngPerLat = width / height / Math.cos((region.lat * Math.PI) / 180);
  const latDelta = Math.max(region.latDelta, region.lngDelta / lngPerLat);
  return { ...region, latDelta, lngDelta: latDelta * lngPerLat };
};

/** Pans `region` until `position` is a quarter of the way down the map, clear of a bottom card. */
export const panToPosition = (region, position, size) => {
  const latOffset = Math.min(
    expandRegion(region, size).latDelta / 4,
    MAX_PAN_OFFSET_DEGREES,
  );
  const lat = Math.max(position.lat - latOffset, MIN_MAP_LATITUDE);
  return { ...region, lat, lng: position.lng };
};

const wrapLongitude = lng => ((lng + 540) % 360) - 180;

/** The bounds of `region` with a margin, so that panning reveals pins that are already loaded. */
export const getViewport = ({ lat, lng, latDelta, lngDelta }) => {
  const latRadius = (latDelta * VIEWPORT_MARGIN_FACTOR) / 2;
  const lngRadius = (lngDelta * VIEWPORT_MARGIN_FACTOR) / 2;

  return {
    south: Math.max(lat - latRadius, -90),
    north: Math.min(lat + latRadius, 90),
    west: lngRadius < 180 ? wrapLongitude(lng - lngRadius) : -180,
    east: lngRadius < 180 ? wrapLongitude(lng + lngRadius) : 180,
  };
};

const addCluster = (total, { count, bounds }) => {
  total.count += count;
  total.bounds = {
    south: Math.min(total.bounds.south, bounds.south),
    north: Math.max(total.bounds.north, bounds.north),
    west: Math.min(total.bounds.west, bounds.west),
    east: Math.max(total.bounds.east, bounds.east),
  };
};

/** Merges the clusters whose pins would overlap where the globe is `worldWidth` points wide. */
export const mergeOverlappingClusters = (clusters, worldWidth) =>
  new Supercluster({
    maxZoom: 0,
    extent: worldWidth,
    radius: MIN_PIN_DISTANCE,
    reduce: addCluster,
  })
    .load(
      clusters.map(({ count, bounds, lat, lng }) => ({
        type: 'Feature',
        properties: { count, bounds },
        geometry: { type: 'Point', coordinates: [lng, lat] },
      })),
    )
    .getClusters(WORLD_BOX, 0)
    .map(({ properties: { count, bounds }, geometry }) => {
      const [lng, lat] = geometry.coordinates;
      return { count, bounds, lat, lng };
    });
