import { ROUTES } from '../../navigation/routes';
import InboxScreen from './InboxScreen';

export default {
  [ROUTES.inbox]: InboxScreen,
};
