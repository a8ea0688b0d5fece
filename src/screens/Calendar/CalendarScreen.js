import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import FloatingButton from '../../components/FloatingButton';
import { Column } from '../../components/Layout';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import OptionSheet from '../../components/sheets/OptionSheet';
import { RetryNotice } from '../../components/states/RetryNotice';
import { TabBar } from '../../components/Tabs';
import { getDay } from '../../domain/days';
import { canViewTeamTasks } from '../../domain/tasks/status';
import useHasRight from '../../hooks/useHasRight';
import { useMenuLabel } from '../../hooks/useMenu';
import { formatMonth } from '../../i18n/formatDays';
import { ROUTES } from '../../navigation/routes';
import { selectUser } from '../../store/sessionSlice';
import MonthView from './components/MonthView';
import TeamView from './components/TeamView';
import TimelineView from './components/TimelineView';
import WeekStrip from './components/WeekStrip';
import useAssigneeFilter from './hooks/useAssigneeFilter';
import useCalendarTasks from './hooks/useCalendarTasks';

const VIEWS = {
  day: TimelineView,
  week: TimelineView,
  month: MonthView,
  team: TeamView,
};

const CalendarScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const menuLabel = useMenuLabel('calendar');
  const canPlan = useHasRight('planTasks');
  const canViewTeam = canViewTeamTasks(useSelector(selectUser));
  const [view, setView] = useState('day');
  const [selectedDay, setSelectedDay] = useState(() => getDay(Date.now()));
  const filter = useAssigneeFilter();
  const { assigneeIds } = filter;
  // The day view loads its whole week, for the marks in the week strip.
  const { query, ...calendarTasks } = useCalendarTasks({
    selectedDay,
    unit: view === 'month' ? 'month' : 'week',
    assigneeIds,
  });

  const openDay = day => {
    setSelectedDay(day);
    setView('day');
  };
  const openEditor = slot =>
    navigation.navigate(ROUTES.taskEditor, { assigneeIds, ...slot });

  const openTask = task =>
    navigation.navigate(ROUTES.taskDetail, { taskId: task.id });

  const tabs = Object.keys(VIEWS)
    .filter(key => key !== 'team' || canViewTeam)
    .map(key => ({ key, label: t(`calendar.views.${key}`) }));
  const ActiveView = VIEWS[view];

  return (
    <Screen
      title={view === 'month' ? menuLabel : formatMonth(selectedDay)}
      subtitle={filter.summary}
      action={filter.headerAction}
    >
      {view === 'day' && (
        <WeekStrip
          selectedDay={selectedDay}
          tasksByDay={calendarTasks.tasksByDay}
          onSelectDay={setSelectedDay}
        />
      )}
      <TabBar tabs={tabs} activeKey={view} onChange={setView} />
      <OfflineBanner message={t('calendar.offline')} />
      {query.isError && (
        <Column padding="sm">
          <RetryNotice
            message={t('calendar.loadFailed')}
            onRetry={query.refetch}
          />
        </Column>
      )}
      <ActiveView
        {...calendarTasks}
        unit={view}
        selectedDay={selectedDay}
        assigneeIds={assigneeIds}
        showsAssignees={assigneeIds.length !== 1}
        onSelectDay={setSelectedDay}
        onOpenDay={openDay}
        onOpenTask={openTask}
        onSelectSlot={canPlan && openEditor}
      />
      {canPlan && (
        <FloatingButton
          label={t('tasks.new')}
          onPress={() => openEditor({ day: selectedDay })}
        />
      )}
      <OptionSheet {...filter.sheetProps} />
    </Screen>
  );
};

export default CalendarScreen;
