import fc from 'fast-check';
import moment from 'moment';
import { groupTasksByDay, shiftPeriod, summarizeToday } from './schedule';
import { layOutDay } from './timeline';

const DAY = '2027-01-12';
const NEXT_DAY = '2027-01-13';

const getTimestamp = hours => moment(DAY).add(hours, 'hours').toISOString();

const buildTask = (startHour, endHour, status = 'planned') => ({
  start: getTimestamp(startHour),
  end: getTimestamp(endHour),
  status,
});

test('overlapping tasks share the width, and an adjacent task has all of it', () => {
  const blocks = layOutDay(
    [buildTask(9, 11), buildTask(10, 12), buildTask(12, 13)],
    DAY,
    3,
  );

  expect(blocks).toMatchObject([
    { columnIndex: 0, columnCount: 2 },
    { columnIndex: 1, columnCount: 2 },
    { columnIndex: 0, columnCount: 1 },
  ]);
});

test('a cancelled task takes the last column', () => {
  const tasks = [buildTask(9, 12, 'cancelled'), buildTask(10, 11)];

  expect(layOutDay(tasks, DAY, 3)).toMatchObject([
    { columnIndex: 0, tasks: [{ status: 'planned' }] },
    { columnIndex: 1, tasks: [{ status: 'cancelled' }] },
  ]);
});

test('a task over midnight has a block on both days', () => {
  const tasks = [buildTask(22, 26)];

  expect(layOutDay(tasks, DAY, 3)).toMatchObject([
    { startMinute: 1320, endMinute: 1440 },
  ]);
  expect(layOutDay(tasks, NEXT_DAY, 3)).toMatchObject([
    { startMinute: 0, endMinute: 120 },
  ]);
});

test('a task that ends at midnight is not on the next day', () => {
  const tasks = [buildTask(22, 24)];

  expect(groupTasksByDay(tasks, [DAY, NEXT_DAY])).toEqual({
    [DAY]: tasks,
    [NEXT_DAY]: [],
  });
});

test('every task is in one block, and no block covers another', () => {
  const arbitraryTask = fc
    .tuple(fc.nat(95), fc.integer({ min: 1, max: 20 }))
    .map(([start, length]) => buildTask(start / 4, (start + length) / 4));
  const isCovering = (first, second) =>
    first !== second &&
    first.columnIndex === second.columnIndex &&
    first.startMinute < second.endMinute &&
    second.startMinute < first.endMinute;

  fc.assert(
    fc.property(
      fc.array(arbitraryTask, { maxLength: 40, size: 'max' }),
      tasks => {
        const blocks = layOutDay(tasks, DAY, 3);

        expect(blocks.flatMap(block => block.tasks)).toHaveLength(tasks.length);
        expect(
          blocks.filter(block =>
            blocks.some(other => isCovering(block, other)),
          ),
        ).toEqual([]);
      },
    ),
  );
});

test('shifting a period keeps its length', () => {
  const period = shiftPeriod(buildTask(9, 10.5), {
    dayOffset: 1,
    minuteOffset: -45,
  });

  expect(period).toEqual({
    start: getTimestamp(32.25),
    end: getTimestamp(33.75),
  });
});

test('the summary of today omits cancelled tasks and offers the started task next', () => {
  const startedTask = buildTask(14, 15, 'inProgress');
  const tasks = [
    buildTask(8, 9, 'done'),
    buildTask(10, 11, 'cancelled'),
    buildTask(12, 13),
    startedTask,
  ];

  const summary = summarizeToday(tasks, Date.parse(getTimestamp(11)));

  expect(summary).toMatchObject({
    totalCount: 3,
    remainingCount: 2,
    nextTask: startedTask,
  });
});
