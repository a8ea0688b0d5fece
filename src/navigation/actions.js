import { CommonActions } from '@react-navigation/native';
import { ROUTES } from './routes';

/** Leaves only Home under My submissions, so that filling in many forms does not grow the stack. */
export const resetToMySubmissions = params => state =>
  CommonActions.reset({
    index: 1,
    routes: [state.routes[0], { name: ROUTES.mySubmissions, params }],
  });
