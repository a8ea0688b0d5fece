import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/screen/PagedList';
import Screen from '../../components/screen/Screen';
import EmptyState from '../../components/states/EmptyState';
import Text from '../../components/Text';
import { formatPair, formatTimestamp } from '../../i18n/format';
import { useListPrivacyLogInfiniteQuery } from '../../store/endpoints/privacy';

const APPEARANCES = {
  erasure: { icon: 'eraser', tone: 'error' },
  export: { icon: 'export-variant', tone: 'accent' },
  retention: { icon: 'timer-sand-complete', tone: 'textMuted' },
};

const LogEntryCard = ({
  entry: { action, actorName, subject, submissionCount, createdAt },
}) => {
  const { t } = useTranslation();
  const defaultActor =
    action === 'retention'
      ? t('privacy.log.automatic')
      : t('privacy.log.apiKey');

  return (
    <Card>
      <ListRow
        title={t(`privacy.log.actions.${action}`)}
        subtitle={formatPair(
          subject,
          t('privacy.recordCount', { count: submissionCount }),
        )}
        {...APPEARANCES[action]}
      >
        <Text variant="caption" color="textMuted">
          {formatPair(actorName ?? defaultActor, formatTimestamp(createdAt))}
        </Text>
      </ListRow>
    </Card>
  );
};

const PrivacyLogScreen = () => {
  const { t } = useTranslation();
  const query = useListPrivacyLogInfiniteQuery();

  return (
    <Screen title={t('privacy.log.title')}>
      <PagedList
        query={query}
        renderItem={entry => <LogEntryCard entry={entry} />}
        empty={
          <EmptyState
            icon="history"
            title={t('privacy.log.empty')}
            message={t('privacy.log.emptyHint')}
          />
        }
      />
    </Screen>
  );
};

export default PrivacyLogScreen;
