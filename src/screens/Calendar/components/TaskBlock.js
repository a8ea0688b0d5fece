import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import Touchable from '../../../components/Touchable';
import { getDisplayStatus, isOpenTask } from '../../../domain/tasks/status';
import {
  formatAssignees,
  formatParts,
  formatPeriod,
} from '../../../i18n/formatTasks';
import { selectDisplayNamesById } from '../../../store/selectors/tasks';
import { makeStyles } from '../../../theme';
import { SNAP_MINUTES } from '../geometry';
import {
  LONG_PRESS_DURATION_MS,
  useBlockGesture,
} from '../hooks/useTimelineDrag';
import TaskBlockContent from './TaskBlockContent';

// The accessibility actions that replace dragging.
const MOVE_OFFSETS = {
  earlier: { dayOffset: 0, minuteOffset: -SNAP_MINUTES },
  later: { dayOffset: 0, minuteOffset: SNAP_MINUTES },
  previousDay: { dayOffset: -1, minuteOffset: 0 },
  nextDay: { dayOffset: 1, minuteOffset: 0 },
};

// With an onLongPress handler, releasing a long press does not call onPress.
const ignoreLongPress = () => {};

/** One task on the timeline. With `onMove(task, offset)`, an open task can be dragged. */
const TaskBlock = ({
  block,
  drag,
  now,
  isDragged,
  showsAssignees,
  onPress,
  onMove,
  onDragChange,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const namesById = useSelector(selectDisplayNamesById);
  const [task] = block.tasks;
  const status = getDisplayStatus(task, now);
  const assignees = showsAssignees && formatAssignees(task, namesById);
  const isMovable = Boolean(onMove) && isOpenTask(task);

  const gesture = useBlockGesture({
    block,
    drag,
    isEnabled: isMovable,
    onDragStart: () => onDragChange(true),
    onDragEnd: offset => {
      if (offset?.dayOffset || offset?.minuteOffset) {
        onMove?.(task, offset);
      }
      onDragChange(false);
    },
  });
  const moveProps = isMovable && {
    delayLongPress: LONG_PRESS_DURATION_MS,
    onLongPress: ignoreLongPress,
    accessibilityActions: Object.keys(MOVE_OFFSETS).map(name => ({
      name,
      label: t(`calendar.moves.${name}`),
    })),
    onAccessibilityAction: ({ nativeEvent }) =>
      onMove(task, MOVE_OFFSETS[nativeEvent.actionName]),
  };

  return (
    <View style={[styles.frame, block.frame, isDragged && styles.placeholder]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          style={[styles.fill, isDragged && styles.hidden]}
        >
          <Touchable
            aria-label={formatParts([
              task.title,
              t(`tasks.status.${status}`),
              formatPeriod(task),
              task.placeName,
              assignees,
            ])}
            onPress={() => onPress(task)}
            style={styles.fill}
            {...moveProps}
          >
            <TaskBlockContent
              task={task}
              status={status}
              assignees={assignees}
              frame={block.frame}
            />
          </Touchable>
        </View>
      </GestureDetector>
    </View>
  );
};

const useStyles = makeStyles(({ colors, radii }) => ({
  frame: { position: 'absolute' },
  placeholder: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.small,
    borderColor: colors.inputBorder,
  },
  fill: { flex: 1 },
  hidden: { opacity: 0 },
}));

export default TaskBlock;
