import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import EmptyState from '../../components/states/EmptyState';
import ErrorState from '../../components/states/ErrorState';
import { RetryNotice } from '../../components/states/RetryNotice';
import Skeleton from '../../components/states/Skeleton';
import useHasRight from '../../hooks/useHasRight';
import { useMenuLabel } from '../../hooks/useMenu';
import useNow from '../../hooks/useNow';
import { formatElapsedTime } from '../../i18n/format';
import { ROUTES } from '../../navigation/routes';
import { selectIsOnline } from '../../store/connectivitySlice';
import { selectDashboard } from '../../store/selectors/dashboards';
import PeriodChips from './components/PeriodChips';
import WidgetList from './components/WidgetList';
import useDashboardRefresh from './hooks/useDashboardRefresh';

const CLOCK_INTERVAL_MS = 30000;

const Dashboard = ({ title, navigation }) => {
  const { t } = useTranslation();
  const canEdit = useHasRight('viewAll');
  const isOnline = useSelector(selectIsOnline);
  const dashboard = useSelector(selectDashboard);
  const { errorCode, refreshValues } = useDashboardRefresh();
  const now = useNow(CLOCK_INTERVAL_MS);

  const time = dashboard && formatElapsedTime(dashboard.updatedAt, now);
  const addAction = canEdit && {
    icon: 'plus',
    label: t('dashboards.addWidget'),
    onPress: () => navigation.navigate(ROUTES.widgetEditor),
  };

  const renderContent = () => {
    if (!dashboard) {
      return errorCode || !isOnline ? (
        <ErrorState errorCode={errorCode} onRetry={refreshValues} />
      ) : (
        <Skeleton />
      );
    }
    return (
      <WidgetList
        items={dashboard.items}
        canEdit={canEdit}
        onRefresh={refreshValues}
        header={
          errorCode &&
          errorCode !== 'offline' &&
          isOnline && (
            <RetryNotice
              message={t('dashboards.refreshFailed', { time })}
              onRetry={refreshValues}
            />
          )
        }
        empty={
          <EmptyState
            icon="chart-box-plus-outline"
            title={t('dashboards.emptyTitle')}
            message={t(
              canEdit
                ? 'dashboards.emptyMessage'
                : 'dashboards.emptyViewerMessage',
            )}
            action={addAction}
          />
        }
      />
    );
  };

  const isEmpty = dashboard?.items.length === 0;
  return (
    <Screen
      title={title}
      subtitle={time && t('dashboards.updated', { time })}
      action={!isEmpty && addAction}
    >
      {dashboard && (
        <OfflineBanner message={t('dashboards.offline', { time })} />
      )}
      {!isEmpty && <PeriodChips />}
      {renderContent()}
    </Screen>
  );
};

/** Cached values are hidden too once the right is withdrawn. */
const DashboardScreen = ({ navigation }) => {
  const title = useMenuLabel('dashboards');

  return useHasRight('viewDashboards') ? (
    <Dashboard title={title} navigation={navigation} />
  ) : (
    <Screen title={title}>
      <ErrorState errorCode="missing_right" />
    </Screen>
  );
};

export default DashboardScreen;
