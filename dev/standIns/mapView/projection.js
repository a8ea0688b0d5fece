// Web Mercator. The world is a unit square, and a camera is `{ x, y, scale }` in pixels per unit.
const MAX_LATITUDE = 85;
const MIN_SCALE = 256;
const MAX_SCALE = 256 * 2 ** 20;

const clampNumber = (number, min, max) => Math.min(Math.max(number, min), max);

const projectPosition = ({ lat, lng }) => {
  const radians =
    (clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI),
  };
};

const getLatitude = y =>
  (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;

export const fitCamera = ({ lat, lng, latDelta, lngDelta }, size) => {
  const north = projectPosition({ lat: lat + latDelta / 2, lng });
  const south = projectPosition({ lat: lat - latDelta / 2, lng });
  const scale = Math.min(
    size.width / (lngDelta / 360),
    size.height / (south.y - north.y),
  );
  return {
    x: north.x,
    y: (north.y + south.y) / 2,
    scale: clampNumber(scale, MIN_SCALE, MAX_SCALE),
  };
};

export const getVisibleRegion = ({ x, y, scale }, size) => {
  const north = getLatitude(y - size.height / 2 / scale);
  const south = getLatitude(y + size.height / 2 / scale);
  return {
    lat: (north + south) / 2,
    lng: (x - Math.floor(x) - 0.5) * 360,
    latDelta: north - south,
    lngDelta: (size.width / scale) * 360,
  };
};

export const panCamera = ({ x, y, scale }, deltaX, deltaY) => ({
  x: x - deltaX / scale,
  y: clampNumber(y - deltaY / scale, 0, 1),
  scale,
});

export const zoomCamera = (camera, factor) => ({
  ...camera,
  scale: clampNumber(camera.scale * factor, MIN_SCALE, MAX_SCALE),
});

export const getScreenPoint = (position, camera, size) => {
  const { x, y } = projectPosition(position);
  const offsetX = x - camera.x;
  return {
    left: (offsetX - Math.round(offsetX)) * camera.scale + size.width / 2,
    top: (y - camera.y) * camera.scale + size.height / 2,
  };
};

const EQUATOR_METERS = 40075017;

export const getPixelsPerMeter = ({ lat }, camera) =>
  camera.scale / (EQUATOR_METERS * Math.cos((lat * Math.PI) / 180));
