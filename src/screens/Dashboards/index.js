import { ROUTES } from '../../navigation/routes';
import DashboardScreen from './DashboardScreen';
import WidgetEditorScreen from './WidgetEditorScreen';
import WidgetOrderScreen from './WidgetOrderScreen';

export default {
  [ROUTES.dashboards]: DashboardScreen,
  [ROUTES.widgetEditor]: WidgetEditorScreen,
  [ROUTES.widgetOrder]: WidgetOrderScreen,
};
