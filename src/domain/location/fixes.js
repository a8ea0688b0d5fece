const MAX_FIX_AGE_MS = 15000;
const MIN_FIX_INTERVAL_MS = 900;
const MAX_DELIVERY_JITTER_MS = 400;
// About 10 cm.
const COORDINATE_DECIMALS = 6;

/**
 * Returns `isFreshFix(fix, now)` for the fixes of one watch. The system first delivers the
 * fix that it has cached, however old. Satellite time also looks old on a phone whose clock is
 * wrong, so a fix is fresh as well if the timestamps advance in step with that clock.
 */
export const createFreshnessCheck = () => {
  let previous = null;

  return ({ timestamp }, now) => {
    const ageMs = now - timestamp;
    const isInStep =
      previous !== null &&
      timestamp - previous.timestamp >= MIN_FIX_INTERVAL_MS &&
      Math.abs(ageMs - previous.ageMs) <= MAX_DELIVERY_JITTER_MS;
    previous = { timestamp, ageMs };
    return Math.abs(ageMs) <= MAX_FIX_AGE_MS || isInStep;
  };
};

export const roundCoordinate = degrees =>
  Number(degrees.toFixed(COORDINATE_DECIMALS));

export const convertFixToPosition = (fix, now) => ({
  lat: roundCoordinate(fix.lat),
  lng: roundCoordinate(fix.lng),
  accuracyMeters: Math.ceil(fix.accuracyMeters),
  capturedAt: new Date(now).toISOString(),
  isMocked: fix.isMocked,
});
