import { scaleLinear } from 'd3-scale';

/**
 * @typedef {object} ChartPoint
 * @property {string} key
 * @property {string} label
 * @property {string} axisLabel A shorter label.
 * @property {number | null} value Null where there is nothing to draw.
 * @property {string} valueText The value with its unit.
 */

const TICK_COUNT = 3;

export const hasValue = point => point.value !== null;

/** The points that have a value, highest first. */
export const rankPoints = points =>
  points.filter(hasValue).sort((first, second) => second.value - first.value);

/** A scale that includes 0, every value and the target, and its round `ticks`. */
export const buildValueAxis = ({ points, target, range }) => {
  const values = [0, target ?? 0, ...points.map(point => point.value ?? 0)];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const scale = scaleLinear([min, min === max ? 1 : max], range).nice(
    TICK_COUNT * 2,
  );
  const ticks = scale.ticks(TICK_COUNT);

  return {
    scale,
    ticks: values.every(Number.isInteger)
      ? ticks.filter(Number.isInteger)
      : ticks,
  };
};
