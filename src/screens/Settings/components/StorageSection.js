import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DividedCard from '../../../components/DividedCard';
import SwitchRow from '../../../components/inputs/SwitchRow';
import ListRow from '../../../components/ListRow';
import SectionHeading from '../../../components/SectionHeading';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import { showToast } from '../../../components/Toast';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { formatBytes } from '../../../i18n/formatBytes';
import { savePreferences } from '../../../store/preferencesSlice';
import { selectRequiresWifiForVideos } from '../../../store/selectors/media';
import { clearCachedFiles } from '../../../sync/media/storageSpace';
import { sendDueRecords } from '../../../sync/synchronize';
import useStorageUsage from '../hooks/useStorageUsage';
import StorageUsage from './StorageUsage';

const StorageSection = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const requiresWifi = useSelector(selectRequiresWifiForVideos);
  const { usage, errorCode, refreshUsage } = useStorageUsage();
  const confirmSheet = useSheet();

  const [changeWifiSetting] = useAsyncAction(async requiresWifiForVideos => {
    await dispatch(savePreferences({ requiresWifiForVideos }));
    dispatch(sendDueRecords());
  });

  const confirmClearing = () => {
    const size = formatBytes(usage.cachedBytes);
    confirmSheet.open({
      title: t('media.storage.clearTitle', { size }),
      message: t('media.storage.clearMessage'),
      confirmLabel: t('media.storage.clearConfirm'),
      variant: 'primary',
      onConfirm: async () => {
        await dispatch(clearCachedFiles());
        await refreshUsage();
        showToast(t('media.storage.cleared', { size }));
      },
    });
  };

  return (
    <>
      <SectionHeading title={t('media.storage.title')} />
      <DividedCard>
        {usage ? (
          <StorageUsage usage={usage} />
        ) : (
          <ListRow
            icon="image-multiple-outline"
            title={t('media.storage.usedUnknown')}
            subtitle={
              errorCode ? getErrorMessage(errorCode) : t('common.loading')
            }
            onPress={errorCode && refreshUsage}
          />
        )}
        {usage?.cachedBytes > 0 && (
          <Button
            variant="link"
            icon="broom"
            label={t('media.storage.clear')}
            onPress={confirmClearing}
          />
        )}
      </DividedCard>
      <Card>
        <SwitchRow
          icon="wifi"
          title={t('media.storage.wifiOnly')}
          subtitle={t(
            requiresWifi
              ? 'media.storage.wifiOnlyOn'
              : 'media.storage.wifiOnlyOff',
          )}
          value={requiresWifi}
          onChange={changeWifiSetting}
        />
      </Card>
      <ConfirmSheet sheet={confirmSheet} />
    </>
  );
};

export default StorageSection;
