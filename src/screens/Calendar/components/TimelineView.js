import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '../../../components/Layout';
import PeriodNavigator from '../../../components/PeriodNavigator';
import useSheet from '../../../components/sheets/useSheet';
import SwipeArea from '../../../components/SwipeArea';
import Tag from '../../../components/Tag';
import { addToDay, listDays } from '../../../domain/days';
import { formatRelativeDay } from '../../../i18n/format';
import { formatWeek } from '../../../i18n/formatDays';
import { formatParts } from '../../../i18n/formatTasks';
import { makeStyles } from '../../../theme';
import { END_PADDING, GUTTER_WIDTH } from '../geometry';
import TaskListSheet from './TaskListSheet';
import Timeline from './Timeline';
import WeekHeader from './WeekHeader';

/** The day or week view, as `unit` says. */
const TimelineView = ({
  unit,
  selectedDay,
  onSelectDay,
  onOpenDay,
  isComplete,
  ...timelineProps
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const taskSheet = useSheet();
  const [viewport, setViewport] = useState(null);
  const days = useMemo(() => listDays(selectedDay, unit), [selectedDay, unit]);
  const { tasksByDay, isLoading, onOpenTask } = timelineProps;
  const taskCount = days.flatMap(day => tasksByDay[day]).length;

  return (
    <Column fill style={styles.view}>
      <View style={styles.header}>
        <PeriodNavigator
          label={
            unit === 'day'
              ? formatParts([
                  formatRelativeDay(selectedDay),
                  taskCount > 0 &&
                    t('calendar.taskCount', { count: taskCount }),
                ])
              : formatWeek(days)
          }
          unit={unit}
          selectedDay={selectedDay}
          onSelectDay={onSelectDay}
        />
        {unit === 'week' && (
          <WeekHeader days={days} onOpenDay={onOpenDay} style={styles.days} />
        )}
      </View>
      <SwipeArea
        testID="timeline"
        onStep={step => onSelectDay(addToDay(selectedDay, step, unit))}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        {viewport && (
          <Timeline
            days={days}
            viewport={viewport}
            onOpenTasks={tasks =>
              taskSheet.open({
                title: t('calendar.moreTasks', { count: tasks.length }),
                tasks,
                showsDay: true,
              })
            }
            {...timelineProps}
          />
        )}
        <View aria-live="polite" style={styles.status}>
          {isLoading && <Tag icon="sync" label={t('common.loading')} />}
          {isComplete && taskCount === 0 && (
            <Tag
              icon="calendar-blank-outline"
              label={t('calendar.nothingPlanned')}
            />
          )}
        </View>
      </SwipeArea>
      <TaskListSheet sheet={taskSheet} onOpenTask={onOpenTask} />
    </Column>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  view: { backgroundColor: colors.surface },
  header: { borderBottomWidth: 1, borderColor: colors.border },
  days: { paddingLeft: GUTTER_WIDTH, paddingRight: END_PADDING },
  viewport: { flex: 1 },
  status: {
    position: 'absolute',
    top: 2 * spacing.xl,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
}));

export default TimelineView;
