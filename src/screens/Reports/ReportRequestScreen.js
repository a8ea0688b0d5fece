import { useTranslation } from 'react-i18next';
import EditorScreen from './components/EditorScreen';
import RequestForm from './components/RequestForm';

/** Route params: optionally the initial `templateId`, `from` and `to`, and `hasOtherFilters`. */
const ReportRequestScreen = ({ route }) => {
  const { t } = useTranslation();

  return (
    <EditorScreen title={t('reports.files.new')}>
      {templates => <RequestForm templates={templates} {...route.params} />}
    </EditorScreen>
  );
};

export default ReportRequestScreen;
