import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import { Column } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import MonthCalendar from '../../../components/MonthCalendar';
import PagedList from '../../../components/screen/PagedList';
import SectionHeading from '../../../components/SectionHeading';
import QueryContent from '../../../components/states/QueryContent';
import { QueryRetryNotice } from '../../../components/states/RetryNotice';
import Text from '../../../components/Text';
import {
  clampDay,
  intersectDayRange,
} from '../../../domain/dataViews/dayRanges';
import { listDays } from '../../../domain/days';
import useOrganisationToday from '../../../hooks/useOrganisationToday';
import { formatLongDay } from '../../../i18n/format';
import formatRecordCount from '../../../i18n/formatRecordCount';
import { selectOrganisation } from '../../../store/sessionSlice';
import { linkRefetch, useDayCounts, useRows } from '../hooks/viewQueries';
import { DRAW_DISTANCE } from './ListView';
import RecordRow from './RecordRow';

const NO_ROWS = { pages: [] };

const renderRecordCard = submission => (
  <Card>
    <RecordRow submission={submission} />
  </Card>
);

const TimeZoneCaption = () => {
  const { t } = useTranslation();
  const { timeZone } = useSelector(selectOrganisation);
  const city = timeZone.split('/').at(-1).replace(/_/g, ' ');

  return (
    timeZone !== new Intl.DateTimeFormat().resolvedOptions().timeZone && (
      <Text variant="caption" color="textMuted" align="center">
        {t('records.calendar.timeZone', { city })}
      </Text>
    )
  );
};

const CalendarHeader = ({ day, dayCounts, onSelectDay }) => {
  const countsByDay = Object.fromEntries(
    (dayCounts.currentData ?? []).map(item => [item.day, item.count]),
  );

  return (
    <Column gap="md">
      <QueryRetryNotice query={dayCounts} />
      <MonthCalendar
        selectedDay={day}
        countsByDay={countsByDay}
        formatCount={formatRecordCount}
        onSelectDay={onSelectDay}
      />
      <TimeZoneCaption />
      <SectionHeading
        title={formatLongDay(day)}
        trailing={
          day in countsByDay && (
            <Text variant="caption" color="textMuted">
              {formatRecordCount(countsByDay[day])}
            </Text>
          )
        }
      />
    </Column>
  );
};

const DayList = ({ filters }) => {
  const { t } = useTranslation();
  const [day, setDay] = useState(clampDay(useOrganisationToday(), filters));
  const dayCounts = useDayCounts(filters, listDays(day, 'month')[0]);
  const dayFilters = useMemo(
    () => ({ ...filters, ...intersectDayRange(filters, day) }),
    [filters, day],
  );
  const rows = linkRefetch(useRows(dayFilters), dayCounts);

  // The loading and error states go under the calendar, which stays mounted.
  return (
    <PagedList
      query={{ ...rows, currentData: rows.currentData ?? NO_ROWS }}
      header={
        <CalendarHeader day={day} dayCounts={dayCounts} onSelectDay={setDay} />
      }
      renderItem={renderRecordCard}
      drawDistance={DRAW_DISTANCE}
      empty={
        <QueryContent query={rows}>
          {() => (
            <Card>
              <ListRow
                icon="calendar-blank-outline"
                tone="textMuted"
                title={t('records.calendar.empty')}
                subtitle={t('records.calendar.emptyHint')}
              />
            </Card>
          )}
        </QueryContent>
      }
    />
  );
};

/** A new date range selects its day that is closest to today. */
const CalendarView = ({ filters }) => (
  <DayList key={`${filters.from}/${filters.to}`} filters={filters} />
);

export default CalendarView;
