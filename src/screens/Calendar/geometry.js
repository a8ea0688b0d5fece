import { getDay } from '../../domain/days';
import {
  getMinuteOfDay,
  layOutDay,
  MINUTES_PER_DAY,
} from '../../domain/tasks/timeline';

export const MINUTE_HEIGHT = 1.2;
export const SNAP_MINUTES = 15;
export const GUTTER_WIDTH = 52;
export const END_PADDING = 6;

const TOP_PADDING = 16;
const BLOCK_GAP = 2;
const SLOT_MINUTES = 30;
// A day's column fits a title. A week's fits an icon.
const MIN_COLUMN_WIDTHS = { day: 84, week: 22 };

export const getMinuteTop = minute => TOP_PADDING + minute * MINUTE_HEIGHT;

export const getDayWidth = (viewportWidth, dayCount) =>
  (viewportWidth - GUTTER_WIDTH - END_PADDING) / dayCount;

/** The half hour at `{ x, y }` as `{ day, startMinute }`, or null outside the grid. */
export const findSlot = ({ x, y }, days, dayWidth) => {
  const day = days[Math.floor((x - GUTTER_WIDTH) / dayWidth)];
  const minute = (y - TOP_PADDING) / MINUTE_HEIGHT;
  if (!day || minute < 0 || minute >= MINUTES_PER_DAY) {
    return null;
  }
  return { day, startMinute: Math.floor(minute / SLOT_MINUTES) * SLOT_MINUTES };
};

const getFrame = (block, dayIndex, dayWidth) => {
  const columnWidth = dayWidth / block.columnCount;
  return {
    top: getMinuteTop(block.startMinute) + BLOCK_GAP,
    left:
      GUTTER_WIDTH +
      dayIndex * dayWidth +
      block.columnIndex * columnWidth +
      BLOCK_GAP,
    width: columnWidth - BLOCK_GAP,
    height:
      (block.endMinute - block.startMinute) * MINUTE_HEIGHT - BLOCK_GAP - 1,
  };
};

/** The offsets between which a part of the block stays on the visible days. */
const getDragLimits = ({ tasks: [task], endMinute }, days, dayIndex) => {
  const taskStartMinute = getMinuteOfDay(task.start);
  const startsOnDay = getDay(task.start) === days[dayIndex];
  return {
    taskStartMinute,
    minMinuteOffset: startsOnDay ? -taskStartMinute : -endMinute,
    maxMinuteOffset:
      MINUTES_PER_DAY - SNAP_MINUTES - (startsOnDay ? taskStartMinute : 0),
    minDayOffset: -dayIndex,
    maxDayOffset: days.length - 1 - dayIndex,
  };
};

/** The blocks of `days` as `{ key, day, tasks, frame, dragLimits }`. Frames are in points. */
export const layOutBlocks = (days, tasksByDay, dayWidth) => {
  const minColumnWidth = MIN_COLUMN_WIDTHS[days.length === 1 ? 'day' : 'week'];
  const maxColumnCount = Math.max(2, Math.floor(dayWidth / minColumnWidth));

  return days.flatMap((day, dayIndex) =>
    layOutDay(tasksByDay[day], day, maxColumnCount).map(block => ({
      key: `${day}/${block.tasks[0].id}`,
      day,
      tasks: block.tasks,
      frame: getFrame(block, dayIndex, dayWidth),
      dragLimits: getDragLimits(block, days, dayIndex),
    })),
  );
};
