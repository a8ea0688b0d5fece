import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.calendar]: () => require('./CalendarScreen').default,
};
