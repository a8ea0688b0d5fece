import { isValidPosition } from '../forms/fieldRules/location';
import { roundCoordinate } from './fixes';

const DECIMAL = String.raw`(-?\d+\.\d+)`;
const PAIR = String.raw`${DECIMAL}(?:,|%2C|~|%7E)(?:\+|%20| )*${DECIMAL}`;

// A pin comes before the centre of the view, which can be far from it.
const LINK_PATTERNS = [
  `^.*!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|coordinate|destination|daddr)=${PAIR}`,
  `(?:/place/|/search/|geo:)${PAIR}`,
  `[?&](?:ll|cp)=${PAIR}`,
  `/maps/@${PAIR}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
].map(source => new RegExp(source, 'im'));

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// Whole degrees need a degree sign, because "51,45" is one number in much of the world.
const DEGREES = String.raw`\d+[.,]\d+|\d+(?= ?°)`;
const buildCoordinatePattern = hemispheres =>
  String.raw`([-+${hemispheres}]?) ?(${DEGREES})(?: ?°(?: ?(${NUMBER})'(?: ?(${NUMBER})")?)?)?(?: ?([${hemispheres}]))?`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${buildCoordinatePattern('NS')}(?: ?[,;] ?| )${buildCoordinatePattern('EW')}\)?$`,
);

const parseNumber = (text = '0') => Number(text.replace(',', '.'));

const parseCoordinate = ([prefix, degrees, minutes, seconds, suffix = '']) => {
  const signs = prefix + suffix;
  if (
    signs.length > 1 ||
    parseNumber(minutes) >= 60 ||
    parseNumber(seconds) > 60
  ) {
    return NaN;
  }
  const magnitude =
    parseNumber(degrees) +
    parseNumber(minutes) / 60 +
    parseNumber(seconds) / 3600;
  return /[-SW]/.test(signs) ? -magnitude : magnitude;
};

const parseCoordinates = text => {
  const normalizedText = text
    .trim()
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"');
  const match = COORDINATES_PATTERN.exec(normalizedText);
  return match && [match.slice(1, 6), match.slice(6)].map(parseCoordinate);
};

const parseLink = text =>
  LINK_PATTERNS.map(pattern => pattern.exec(text))
    .find(Boolean)
    ?.slice(1)
    .map(Number);

export const containsLink = text => /https?:\/\/|geo:/i.test(text);

/** `{ lat, lng }` from coordinates or a link as maps apps copy them, or null. */
export const parsePastedPosition = text => {
  const coordinates = containsLink(text)
    ? parseLink(text)
    : parseCoordinates(text);
  if (!coordinates) {
    return null;
  }

  const [lat, lng] = coordinates.map(roundCoordinate);
  // Links use 0,0 for "no position".
  const isZero = lat === 0 && lng === 0;
  return isValidPosition({ lat, lng }) && !isZero ? { lat, lng } : null;
};
