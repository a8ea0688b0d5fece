import { useTranslation } from 'react-i18next';
import Screen from '../../components/screen/Screen';
import QueryContent from '../../components/states/QueryContent';
import SubmissionDetail from './components/SubmissionDetail';
import useSubmission from './hooks/useSubmission';

/** Route params: `submissionId`. */
const SubmissionDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useSubmission(route.params.submissionId);

  if (!query.currentData) {
    return (
      <Screen title={t('submission.title')}>
        <QueryContent query={query} />
      </Screen>
    );
  }
  return <SubmissionDetail submission={query.currentData} />;
};

export default SubmissionDetailScreen;
