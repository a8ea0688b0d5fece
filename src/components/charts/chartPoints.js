/**
 * @typedef {object} ChartPoint
 * @property {string} key
 * @property {string} label
 * @property {string} axisLabel A shorter label.
 * @property {number | null} value Null where there is nothing to draw.
 * @property {string} valueText The value with its unit.
 * @property {boolean} isRemainder True for the point that combines the smallest categories.
 */

export const hasValue = point => point.value !== null;

/** The points that have a value, highest first. The remainder has no rank. */
export const rankPoints = points =>
  points
    .filter(point => hasValue(point) && !point.isRemainder)
    .sort((first, second) => second.value - first.value);
