import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import { Row } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import List from '../../../components/screen/List';
import SectionHeading from '../../../components/SectionHeading';
import EmptyState from '../../../components/states/EmptyState';
import QueryContent from '../../../components/states/QueryContent';
import Tag from '../../../components/Tag';
import useHasRight from '../../../hooks/useHasRight';
import { formatTimestamp } from '../../../i18n/format';
import { ROUTES } from '../../../navigation/routes';
import { useFindPersonSubmissionsQuery } from '../../../store/endpoints/privacy';
import { makeStyles } from '../../../theme';
import PersonActions from './PersonActions';

const MatchCard = ({ match }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const canViewAll = useHasRight('viewAll');
  const openSubmission = () =>
    navigation.navigate(ROUTES.submissionDetail, { submissionId: match.id });

  return (
    <Card>
      <ListRow
        icon="clipboard-account-outline"
        title={match.templateName}
        subtitle={formatTimestamp(match.createdAt)}
        onPress={canViewAll ? openSubmission : undefined}
      >
        <Row wrap gap="xs" style={styles.tags}>
          {match.deletedAt && (
            <Tag
              tone="error"
              icon="trash-can-outline"
              label={t('submission.status.deleted')}
            />
          )}
          {match.fieldLabels.map(label => (
            <Tag key={label} label={label} />
          ))}
        </Row>
      </ListRow>
    </Card>
  );
};

const PersonMatches = ({ contact }) => {
  const { t } = useTranslation();
  const query = useFindPersonSubmissionsQuery(contact);

  return (
    <QueryContent query={query}>
      {({ items }) => (
        <>
          <List
            items={items}
            renderItem={match => <MatchCard match={match} />}
            header={
              items.length > 0 && (
                <SectionHeading
                  title={t('privacy.recordCount', { count: items.length })}
                />
              )
            }
            empty={
              <EmptyState
                icon="account-search-outline"
                title={t('privacy.noMatches')}
                message={t('privacy.noMatchesHint')}
              />
            }
            onRefresh={() => query.refetch().unwrap()}
          />
          {items.length > 0 && (
            <PersonActions contact={contact} submissionCount={items.length} />
          )}
        </>
      )}
    </QueryContent>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  tags: { marginTop: spacing.sm },
}));

export default PersonMatches;
