import moment from 'moment';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import { getDay } from '../../../domain/days';
import {
  getMinuteOfDay,
  MINUTES_PER_DAY,
} from '../../../domain/tasks/timeline';
import useNow from '../../../hooks/useNow';
import { getDayWidth, getMinuteTop, layOutBlocks } from '../geometry';
import useTaskRescheduling from '../hooks/useTaskRescheduling';
import { useTimelineDrag } from '../hooks/useTimelineDrag';
import DragPreview from './DragPreview';
import HourGrid from './HourGrid';
import NowLine from './NowLine';
import OverflowBlock from './OverflowBlock';
import SlotSurface from './SlotSurface';
import TaskBlock from './TaskBlock';

const DEFAULT_FIRST_MINUTE = 8 * 60;
const VISIBLE_PAST_MINUTES = 120;
const SCROLL_MARGIN = 24;

/** The first block, or for a day in progress the last two whole hours. */
const getInitialTop = (blocks, days, now) => {
  if (blocks.length === 0) {
    return getMinuteTop(DEFAULT_FIRST_MINUTE);
  }
  // The remainder of last night's task would pin the view to midnight.
  const startingBlocks = blocks.filter(
    ({ day, tasks }) => getDay(tasks[0].start) === day,
  );
  if (startingBlocks.length === 0) {
    return 0;
  }

  const tops = startingBlocks.map(block => block.frame.top);
  const isToday = days.length === 1 && days[0] === getDay(now);
  const recentTop = isToday
    ? getMinuteTop(
        getMinuteOfDay(moment(now).startOf('hour')) - VISIBLE_PAST_MINUTES,
      )
    : 0;
  return Math.max(Math.min(...tops), Math.min(recentTop, Math.max(...tops)));
};

/** The hours of `days` side by side, in a `viewport` of `{ width, height }`. */
const Timeline = ({
  days,
  tasksByDay,
  viewport,
  isLoading,
  showsAssignees,
  onOpenTask,
  onOpenTasks,
  onSelectSlot,
}) => {
  const now = useNow();
  const insets = useSafeAreaInsets();
  const moveTask = useTaskRescheduling();
  const dayWidth = getDayWidth(viewport.width, days.length);
  const contentHeight =
    getMinuteTop(MINUTES_PER_DAY) + FLOATING_BUTTON_CLEARANCE + insets.bottom;
  const currentBlocks = useMemo(
    () => layOutBlocks(days, tasksByDay, dayWidth),
    [days, tasksByDay, dayWidth],
  );
  // A drag keeps its own copy of the blocks, because a refresh could unmount the dragged one.
  const [dragSnapshot, setDragSnapshot] = useState(null);
  const { blocks = currentBlocks, draggedBlock } = dragSnapshot ?? {};
  const { drag, scrollRef, handleScroll } = useTimelineDrag({
    isDragging: dragSnapshot !== null,
    viewportHeight: viewport.height,
    contentHeight,
    dayWidth,
  });

  const scrollToTasks = useEffectEvent(() =>
    scrollRef.current?.scrollTo({
      y: Math.max(0, getInitialTop(blocks, days, now) - SCROLL_MARGIN),
      animated: false,
    }),
  );
  // A native scroll view clamps the offset to its content, so it must be measured first.
  const [isMeasured, setIsMeasured] = useState(false);
  useEffect(() => {
    scrollToTasks();
  }, [days, isLoading, isMeasured]);

  const renderBlock = block =>
    block.tasks.length > 1 ? (
      <OverflowBlock key={block.key} block={block} onPress={onOpenTasks} />
    ) : (
      <TaskBlock
        key={block.key}
        block={block}
        drag={drag}
        now={now}
        isDragged={block.tasks[0] === draggedBlock?.tasks[0]}
        showsAssignees={showsAssignees}
        onPress={onOpenTask}
        onMove={moveTask}
        onDragChange={isDragging =>
          setDragSnapshot(isDragging ? { blocks, draggedBlock: block } : null)
        }
      />
    );

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onScroll={handleScroll}
      onContentSizeChange={() => setIsMeasured(true)}
    >
      <View style={{ height: contentHeight }}>
        <HourGrid days={days} dayWidth={dayWidth} />
        {onSelectSlot && (
          <SlotSurface
            days={days}
            dayWidth={dayWidth}
            onSelectSlot={onSelectSlot}
          />
        )}
        {blocks.map(renderBlock)}
        <NowLine days={days} dayWidth={dayWidth} now={now} />
        {draggedBlock && (
          <DragPreview block={draggedBlock} days={days} drag={drag} />
        )}
      </View>
    </Animated.ScrollView>
  );
};

export default Timeline;
