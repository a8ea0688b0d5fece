import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import DividedCard from '../../../components/DividedCard';
import ListRow from '../../../components/ListRow';
import SectionHeading from '../../../components/SectionHeading';
import useSyncNow from '../../../hooks/useSyncNow';
import useSyncSummary from '../../../hooks/useSyncSummary';

const SyncSection = () => {
  const { t } = useTranslation();
  const summary = useSyncSummary();
  const [startSync, isSyncing] = useSyncNow();

  return (
    <>
      <SectionHeading title={t('settings.syncSection')} />
      <DividedCard>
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
