import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import DividedCard from '../../../components/DividedCard';
import ListRow from '../../../components/ListRow';
import SectionHeading from '../../../components/SectionHeading';
import FailedCountRow from '../../../components/submissions/FailedCountRow';
import useSyncNow from '../../../hooks/useSyncNow';
import useSyncSummary from '../../../hooks/useSyncSummary';
import { selectFailedCount } from '../../../store/queueSlice';

const SyncSection = () => {
  const { t } = useTranslation();
  const summary = useSyncSummary();
  const failedCount = useSelector(selectFailedCount);
  const [startSync, isSyncing] = useSyncNow();

  return (
    <>
      <SectionHeading title={t('settings.syncSection')} />
      <DividedCard>
        {failedCount > 0 && <FailedCountRow count={failedCount} />}
        <ListRow {...summary} />
        <Button
          variant="link"
          icon="sync"
          label={t('sync.syncNow')}
          isBusy={isSyncing}
          onPress={startSync}
        />
      </DividedCard>
    </>
  );
};

export default SyncSection;
