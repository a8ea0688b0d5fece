import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FloatingButton from '../../components/FloatingButton';
import { Column } from '../../components/Layout';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import OptionSheet from '../../components/sheets/OptionSheet';
import { RetryNotice } from '../../components/states/RetryNotice';
import { TabBar } from '../../components/Tabs';
import { getDay } from '../../domain/days';
import useHasRight from '../../hooks/useHasRight';
import { useMenuLabel } from '../../hooks/useMenu';
import { formatMonth } from '../../i18n/formatDays';
import { ROUTES } from '../../navigation/routes';
import MonthView from './components/MonthView';
import TimelineView from './components/TimelineView';
import WeekStrip from './components/WeekStrip';
import useAssigneeFilter from './hooks/useAssigneeFilter';
import useCalendarTasks from './hooks/useCalendarTasks';

const VIEWS = ['day', 'week', 'month'];

const CalendarScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const menuLabel = useMenuLabel('calendar');
  const canPlan = useHasRight('planTasks');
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
    navigation.navigate(ROUTES.taskEditor, { ...slot, assigneeIds });

  const viewProps = {
    ...calendarTasks,
    selectedDay,
    showsAssignees: assigneeIds.length !== 1,
    onSelectDay: setSelectedDay,
    onOpenTask: task =>
      navigation.navigate(ROUTES.taskDetail, { taskId: task.id }),
  };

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
      <TabBar
        tabs={VIEWS.map(key => ({ key, label: t(`calendar.views.${key}`) }))}
        activeKey={view}
        onChange={setView}
      />
      <OfflineBanner message={t('calendar.offline')} />
      {query.isError && (
        <Column padding="sm">
          <RetryNotice
            message={t('calendar.loadFailed')}
            onRetry={query.refetch}
          />
        </Column>
      )}
      {view === 'month' ? (
        <MonthView {...viewProps} />
      ) : (
        <TimelineView
          unit={view}
          onOpenDay={openDay}
          onSelectSlot={canPlan && openEditor}
          {...viewProps}
        />
      )}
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
