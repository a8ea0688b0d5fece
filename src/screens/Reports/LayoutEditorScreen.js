import { useTranslation } from 'react-i18next';
import EditorScreen from './components/EditorScreen';
import LayoutForm from './components/LayoutForm';
import useTemplateName from './hooks/useTemplateName';

/** Edits `route.params.layout`, or adds a layout without it. */
const LayoutEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const layout = route.params?.layout;
  const templateName = useTemplateName(layout?.templateId);

  return (
    <EditorScreen
      title={t(layout ? 'reports.layouts.edit' : 'reports.layouts.new')}
      subtitle={templateName}
    >
      {templates => <LayoutForm layout={layout} templates={templates} />}
    </EditorScreen>
  );
};

export default LayoutEditorScreen;
