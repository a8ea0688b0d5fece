import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.dashboards]: () => require('./DashboardScreen').default,
  [ROUTES.widgetEditor]: () => require('./WidgetEditorScreen').default,
  [ROUTES.widgetOrder]: () => require('./WidgetOrderScreen').default,
};
