import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import useSheet from '../../components/sheets/useSheet';
import ErrorState from '../../components/states/ErrorState';
import Tabs from '../../components/Tabs';
import { showErrorToast } from '../../components/Toast';
import useHasRight from '../../hooks/useHasRight';
import { useMenuLabel } from '../../hooks/useMenu';
import { useLazyGetReportQuery } from '../../store/endpoints/reports';
import LayoutList from './components/LayoutList';
import ReportList from './components/ReportList';
import ScheduleList from './components/ScheduleList';

/** `route.params.reportId`, which a notification passes, opens that report. */
const ReportsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const title = useMenuLabel('reports');
  const canRunReports = useHasRight('runReports');
  const [activeKey, setActiveKey] = useState('files');
  const [getReport] = useLazyGetReportQuery();
  const reportSheet = useSheet();
  const openReport = reportSheet.open;
  const reportId = route.params?.reportId;

  useEffect(() => {
    if (!reportId) {
      return;
    }
    setActiveKey('files');
    navigation.setParams({ reportId: undefined });
    getReport(reportId)
      .unwrap()
      .then(openReport, error => showErrorToast(error.code));
  }, [reportId, navigation, getReport, openReport]);

  const pages = {
    files: <ReportList reportSheet={reportSheet} />,
    schedules: <ScheduleList />,
    layouts: <LayoutList />,
  };

  return (
    <Screen title={title}>
      <OfflineBanner message={t('reports.offline')} />
      {canRunReports ? (
        <Tabs
          tabs={Object.keys(pages).map(key => ({
            key,
            label: t(`reports.tabs.${key}`),
          }))}
          activeKey={activeKey}
          onChange={setActiveKey}
          renderTab={key => pages[key]}
        />
      ) : (
        <ErrorState errorCode="missing_right" />
      )}
    </Screen>
  );
};

export default ReportsScreen;
