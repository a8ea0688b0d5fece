import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import FloatingButton from '../../components/FloatingButton';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import Tabs from '../../components/Tabs';
import useHasRight from '../../hooks/useHasRight';
import useSyncNow from '../../hooks/useSyncNow';
import { ROUTES } from '../../navigation/routes';
import {
  selectDrafts,
  selectFailedCount,
  selectWaitingCount,
  selectRecord,
} from '../../store/queueSlice';
import StatusList from './components/StatusList';

/**
 * Route params: `tab`, and `trackedId` for a record that was just submitted.
 * The active tab follows that record's status, and offers the next task, until the user picks a tab.
 */
const MySubmissionsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { tab = 'draft', trackedId } = route.params ?? {};
  const trackedStatus = useSelector(
    state => trackedId && (selectRecord(state, trackedId)?.status ?? 'synced'),
  );
  const draftCount = useSelector(selectDrafts).length;
  const waitingCount = useSelector(selectWaitingCount);
  const failedCount = useSelector(selectFailedCount);
  const canFillForms = useHasRight('fillForms');
  const [startSync, isSyncing] = useSyncNow();

  const tabs = [
    { key: 'draft', count: draftCount },
    { key: 'queued', count: waitingCount },
    { key: 'synced' },
    { key: 'failed', count: failedCount, isAlert: failedCount > 0 },
  ].map(item => ({ ...item, label: t(`mySubmissions.tabs.${item.key}`) }));

  return (
    <Screen
      title={t('mySubmissions.title')}
      action={{
        icon: 'sync',
        label: t('sync.syncNow'),
        isBusy: isSyncing,
        onPress: startSync,
      }}
    >
      <OfflineBanner message={t('sync.offlineHint')} />
      <Tabs
        tabs={tabs}
        activeKey={trackedStatus || tab}
        onChange={key =>
          navigation.setParams({ tab: key, trackedId: undefined })
        }
        renderTab={status => (
          <StatusList
            status={status}
            trackedId={status === trackedStatus ? trackedId : null}
            onRefresh={startSync}
          />
        )}
      />
      {canFillForms && (
        <FloatingButton
          label={t('mySubmissions.fillForm')}
          onPress={() => navigation.navigate(ROUTES.formList)}
        />
      )}
    </Screen>
  );
};

export default MySubmissionsScreen;
