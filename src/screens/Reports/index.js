import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.reportLayoutEditor]: () => require('./LayoutEditorScreen').default,
  [ROUTES.reportRequest]: () => require('./ReportRequestScreen').default,
  [ROUTES.reportScheduleEditor]: () =>
    require('./ScheduleEditorScreen').default,
  [ROUTES.reports]: () => require('./ReportsScreen').default,
};
