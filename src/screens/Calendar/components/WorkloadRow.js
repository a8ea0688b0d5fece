import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { TASK_APPEARANCES } from '../../../components/tasks/taskAppearances';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {
  calculateWorkload,
  getCombinedStatus,
} from '../../../domain/tasks/workload';
import { formatLongDay, formatNumber, formatPair } from '../../../i18n/format';
import { formatMinutes, formatParts } from '../../../i18n/formatTasks';
import { makeStyles, useTheme } from '../../../theme';

const TaskCount = ({ count, status }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, tone } = TASK_APPEARANCES[status];

  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="sectionTitle" color={tone} maxFontSizeMultiplier={1.2}>
        {formatNumber(count)}
      </Text>
      {status !== 'planned' && <Icon name={icon} size={14} color={tone} />}
    </View>
  );
};

const DayCell = ({ user, day, tasks, now, canAddTask, onOpenCell }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = tasks.length;
  const status = count > 0 ? getCombinedStatus(tasks, now) : null;

  return (
    <Touchable
      aria-label={formatParts([
        user.displayName,
        formatLongDay(day),
        t('calendar.taskCount', { count }),
        status && t(`tasks.status.${status}`),
      ])}
      disabled={count === 0 && !canAddTask}
      onPress={() => onOpenCell({ user, day, tasks })}
      style={styles.cell}
    >
      {status ? (
        <TaskCount count={count} status={status} />
      ) : (
        <View style={[styles.tile, styles.emptyTile]}>
          {canAddTask && <Icon name="plus" size={18} color="textMuted" />}
        </View>
      )}
    </Touchable>
  );
};

/** One person's `tasks`, counted for each of `days`. Other props go to each cell. */
const WorkloadRow = ({ user, tasks, days, ...cellProps }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tasksByDay, minuteCount } = calculateWorkload(tasks, days);
  const summary =
    tasks.length === 0
      ? t('calendar.nothingPlanned')
      : formatPair(
          t('calendar.taskCount', { count: tasks.length }),
          formatMinutes(minuteCount),
        );

  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="md">
        <Avatar name={user.displayName} userId={user.id} size={36} />
        <Column fill>
          <Text role="heading" variant="rowTitle" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="caption" color="textMuted">
            {summary}
          </Text>
        </Column>
      </Row>
      <Row>
        {days.map(day => (
          <DayCell
            key={day}
            user={user}
            day={day}
            tasks={tasksByDay[day]}
            {...cellProps}
          />
        ))}
      </Row>
    </Column>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  row: { paddingBottom: spacing.sm },
  cell: { flex: 1, paddingHorizontal: 2 },
  tile: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  emptyTile: { borderWidth: 1, borderColor: colors.border },
}));

export default WorkloadRow;
