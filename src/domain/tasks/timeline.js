import moment from 'moment';
import { getDay } from '../days';

export const MINUTES_PER_DAY = 1440;
// A shorter block could hold no title.
const MIN_BLOCK_MINUTES = 30;

export const getMinuteOfDay = value => {
  const time = moment(value);
  return time.hours() * 60 + time.minutes();
};

const buildBlock = (task, day) => {
  const firstMinute =
    getDay(task.start) === day ? getMinuteOfDay(task.start) : 0;
  const lastMinute =
    getDay(task.end) === day ? getMinuteOfDay(task.end) : MINUTES_PER_DAY;
  const startMinute = Math.min(
    firstMinute,
    MINUTES_PER_DAY - MIN_BLOCK_MINUTES,
  );
  return {
    tasks: [task],
    startMinute,
    endMinute: Math.max(lastMinute, startMinute + MIN_BLOCK_MINUTES),
  };
};

/** Splits blocks that are sorted by start into runs that overlap directly or through others. */
const splitIntoClusters = blocks => {
  const clusters = [];
  let clusterEnd = 0;
  for (const block of blocks) {
    if (block.startMinute >= clusterEnd) {
      clusters.push([]);
    }
    clusters.at(-1).push(block);
    clusterEnd = Math.max(clusterEnd, block.endMinute);
  }
  return clusters;
};

const isCancelled = block => block.tasks[0].status === 'cancelled';

const isColumnFree = (column, block) =>
  column.every(
    other =>
      other.endMinute <= block.startMinute ||
      other.startMinute >= block.endMinute,
  );

/** Cancelled blocks get their columns last, so that they are the first to overflow. */
const assignColumns = cluster => {
  const columns = [];
  const columnIndexes = new Map();
  const orderedBlocks = [
    ...cluster.filter(block => !isCancelled(block)),
    ...cluster.filter(isCancelled),
  ];

  for (const block of orderedBlocks) {
    const freeIndex = columns.findIndex(column => isColumnFree(column, block));
    const columnIndex = freeIndex === -1 ? columns.length : freeIndex;
    columns[columnIndex] ??= [];
    columns[columnIndex].push(block);
    columnIndexes.set(block, columnIndex);
  }
  return cluster.map(block => ({
    ...block,
    columnIndex: columnIndexes.get(block),
  }));
};

const mergeBlocks = (blocks, columnIndex) => ({
  tasks: blocks.flatMap(block => block.tasks),
  startMinute: blocks[0].startMinute,
  endMinute: Math.max(...blocks.map(block => block.endMinute)),
  columnIndex,
});

const layOutCluster = (cluster, maxColumnCount) => {
  const blocks = assignColumns(cluster);
  const lastIndex = Math.min(
    maxColumnCount - 1,
    Math.max(...blocks.map(block => block.columnIndex)),
  );
  const lastColumn = splitIntoClusters(
    blocks.filter(block => block.columnIndex >= lastIndex),
  ).map(overlappingBlocks => mergeBlocks(overlappingBlocks, lastIndex));

  return [
    ...blocks.filter(block => block.columnIndex < lastIndex),
    ...lastColumn,
  ].map(block => ({
    ...block,
    columnCount: lastIndex + 1,
  }));
};

/**
 * Lays out one day's tasks as `{ tasks, startMinute, endMinute, columnIndex, columnCount }`.
 * Overlapping tasks go side by side. Those beyond `maxColumnCount` share a block in the last column.
 */
export const layOutDay = (tasks, day, maxColumnCount) => {
  const blocks = tasks
    .map(task => buildBlock(task, day))
    .sort(
      (first, second) =>
        first.startMinute - second.startMinute ||
        second.endMinute - first.endMinute,
    );
  return splitIntoClusters(blocks).flatMap(cluster =>
    layOutCluster(cluster, maxColumnCount),
  );
};
