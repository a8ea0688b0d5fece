import { useTranslation } from 'react-i18next';
import EditorScreen from './components/EditorScreen';
import RequestForm from './components/RequestForm';

const ReportRequestScreen = () => {
  const { t } = useTranslation();

  return (
    <EditorScreen title={t('reports.files.new')}>
      {templates => <RequestForm templates={templates} />}
    </EditorScreen>
  );
};

export default ReportRequestScreen;
