import { ROUTES } from '../../navigation/routes';
import LayoutEditorScreen from './LayoutEditorScreen';
import ReportRequestScreen from './ReportRequestScreen';
import ReportsScreen from './ReportsScreen';
import ScheduleEditorScreen from './ScheduleEditorScreen';

export default {
  [ROUTES.reportLayoutEditor]: LayoutEditorScreen,
  [ROUTES.reportRequest]: ReportRequestScreen,
  [ROUTES.reportScheduleEditor]: ScheduleEditorScreen,
  [ROUTES.reports]: ReportsScreen,
};
