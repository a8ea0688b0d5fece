import { useTranslation } from 'react-i18next';
import EditorScreen from './components/EditorScreen';
import ScheduleForm from './components/ScheduleForm';

/** Edits `route.params.schedule`, or adds a schedule without it. */
const ScheduleEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const schedule = route.params?.schedule;

  return (
    <EditorScreen
      title={t(schedule ? 'reports.schedules.edit' : 'reports.schedules.new')}
    >
      {templates => <ScheduleForm schedule={schedule} templates={templates} />}
    </EditorScreen>
  );
};

export default ScheduleEditorScreen;
