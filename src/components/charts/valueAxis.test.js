import { buildValueAxis } from './valueAxis';

test.each([1, 5, 9, 41, 11631])(
  'the last tick is at or above a highest value of %d',
  value => {
    const points = [{ value }];

    const { ticks } = buildValueAxis({ points, target: null, range: [0, 100] });

    expect(ticks.at(-1)).toBeGreaterThanOrEqual(value);
  },
);
