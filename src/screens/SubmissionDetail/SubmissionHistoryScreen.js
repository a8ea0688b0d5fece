import { useTranslation } from 'react-i18next';
import List from '../../components/screen/List';
import Screen from '../../components/screen/Screen';
import QueryContent from '../../components/states/QueryContent';
import useTemplateVersion from '../../hooks/useTemplateVersion';
import { useListRevisionsQuery } from '../../store/endpoints/submissions';
import RevisionCard from './components/RevisionCard';

/** Route params: `submissionId`, `title`, `templateId` and `templateVersion`. */
const SubmissionHistoryScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const revisionsQuery = useListRevisionsQuery(params.submissionId);
  const versionQuery = useTemplateVersion(params);

  const renderRevisions = (revisions, version) => (
    <List
      items={revisions}
      renderItem={(revision, index) => (
        <RevisionCard
          revision={revision}
          previousRevision={revisions[index + 1]}
          fields={version.fields}
        />
      )}
      onRefresh={revisionsQuery.refetch}
    />
  );

  return (
    <Screen title={t('submission.history.title')} subtitle={params.title}>
      <QueryContent query={versionQuery}>
        {version => (
          <QueryContent query={revisionsQuery}>
            {({ items }) => renderRevisions(items, version)}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
};

export default SubmissionHistoryScreen;
