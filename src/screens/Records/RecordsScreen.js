import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Column } from '../../components/Layout';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import CachedContent from '../../components/states/CachedContent';
import EmptyState from '../../components/states/EmptyState';
import { TabBar } from '../../components/Tabs';
import useHasRight from '../../hooks/useHasRight';
import formatRecordCount from '../../i18n/formatRecordCount';
import { ROUTES } from '../../navigation/routes';
import CalendarView from './components/CalendarView';
import FilterBar from './components/filters/FilterBar';
import ListView from './components/ListView';
import MapView from './components/map/MapView';
import NoRecordsState from './components/NoRecordsState';
import TableView from './components/table/TableView';
import useFilters from './hooks/useFilters';
import { useRowCount } from './hooks/viewQueries';

const VIEWS = {
  list: ListView,
  map: MapView,
  table: TableView,
  calendar: CalendarView,
};

const DataViews = ({ filters, updateFilters, clearFilters, hasFilters }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRunReports = useHasRight('runReports');
  const [viewKey, setViewKey] = useState('list');
  const rowCount = useRowCount(filters);
  const ActiveView = VIEWS[viewKey];

  const openReportRequest = () => {
    const {
      templateId,
      from,
      to,
      authorId,
      bounds,
      status = 'synced',
    } = filters;
    navigation.navigate(ROUTES.reportRequest, {
      templateId,
      from,
      to,
      hasOtherFilters: Boolean(authorId || bounds) || status !== 'synced',
    });
  };

  const listArea = bounds => {
    updateFilters({ bounds });
    setViewKey('list');
  };

  return (
    <Screen
      title={t('records.title')}
      subtitle={
        rowCount.currentData !== undefined &&
        formatRecordCount(rowCount.currentData)
      }
      action={
        canRunReports && {
          icon: 'file-chart-outline',
          label: t('reports.files.new'),
          onPress: openReportRequest,
        }
      }
    >
      <OfflineBanner message={t('records.offline')} />
      <TabBar
        tabs={Object.keys(VIEWS).map(key => ({
          key,
          label: t(`records.views.${key}`),
        }))}
        activeKey={viewKey}
        onChange={setViewKey}
      />
      <FilterBar filters={filters} onChange={updateFilters} />
      <Column fill>
        <ActiveView
          key={filters.templateId}
          filters={filters}
          empty={
            <NoRecordsState
              hasFilters={hasFilters}
              onClearFilters={clearFilters}
            />
          }
          onListArea={listArea}
        />
      </Column>
    </Screen>
  );
};

const RecordsScreen = ({ route }) => {
  const { t } = useTranslation();
  const filterState = useFilters(route.params);

  if (filterState.filters.templateId) {
    return <DataViews {...filterState} />;
  }
  return (
    <Screen title={t('records.title')}>
      <CachedContent name="templates">
        <ScrollView>
          <EmptyState
            icon="table-large"
            title={t('records.empty.title')}
            message={t('records.empty.noForms')}
          />
        </ScrollView>
      </CachedContent>
    </Screen>
  );
};

export default RecordsScreen;
