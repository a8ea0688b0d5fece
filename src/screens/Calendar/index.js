import { ROUTES } from '../../navigation/routes';
import CalendarScreen from './CalendarScreen';

export default {
  [ROUTES.calendar]: CalendarScreen,
};
