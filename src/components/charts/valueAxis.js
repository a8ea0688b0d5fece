import { scaleLinear } from 'd3-scale';

const TICK_COUNT = 3;

/** A scale that includes 0, every value and the target, and its round `ticks`. */
export const buildValueAxis = ({ points, target, range }) => {
  const values = [0, target ?? 0, ...points.map(point => point.value ?? 0)];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const scale = scaleLinear([min, min === max ? 1 : max], range).nice(
    TICK_COUNT,
  );
  const ticks = scale.ticks(TICK_COUNT);

  return {
    scale,
    ticks: values.every(Number.isInteger)
      ? ticks.filter(Number.isInteger)
      : ticks,
  };
};
