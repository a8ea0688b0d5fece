import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import FloatingButton from '../../../components/FloatingButton';
import { Column } from '../../../components/Layout';
import PagedList from '../../../components/screen/PagedList';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import EmptyState from '../../../components/states/EmptyState';
import { showToast } from '../../../components/Toast';
import { ROUTES } from '../../../navigation/routes';
import { useDeleteReportMutation } from '../../../store/endpoints/reports';
import useLiveReports from '../hooks/useLiveReports';
import ReportCard from './ReportCard';
import ReportSheet from './ReportSheet';

const ReportList = ({ reportSheet }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, reports } = useLiveReports();
  const [deleteReport] = useDeleteReportMutation();
  const deletionSheet = useSheet();
  // A report from a notification can be on a page that is not loaded.
  const openedReport =
    reports.find(({ id }) => id === reportSheet.payload?.id) ??
    reportSheet.payload;

  const addAction = {
    icon: 'plus',
    label: t('reports.files.new'),
    onPress: () => navigation.navigate(ROUTES.reportRequest),
  };
  const confirmDeletion = () =>
    deletionSheet.open({
      title: t('reports.files.deleteTitle'),
      message: t('reports.files.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: async () => {
        await deleteReport(openedReport.id).unwrap();
        showToast(t('reports.files.deleted'));
      },
    });

  return (
    <Column fill>
      <PagedList
        query={query}
        hasFloatingButton
        renderItem={report => (
          <ReportCard
            report={report}
            onPress={() => reportSheet.open(report)}
          />
        )}
        empty={
          <EmptyState
            icon="file-chart-outline"
            title={t('reports.files.emptyTitle')}
            message={t('reports.files.emptyMessage')}
            action={addAction}
          />
        }
      />
      {reports.length > 0 && <FloatingButton {...addAction} />}
      {openedReport && (
        <ReportSheet
          sheet={reportSheet}
          report={openedReport}
          onDelete={confirmDeletion}
        />
      )}
      <ConfirmSheet sheet={deletionSheet} />
    </Column>
  );
};

export default ReportList;
