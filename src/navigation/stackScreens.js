import FormFillScreen from '../screens/FormFill/FormFillScreen';
import FormListScreen from '../screens/FormList/FormListScreen';
import MySubmissionsScreen from '../screens/MySubmissions/MySubmissionsScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import SubmissionDetailScreen from '../screens/SubmissionDetail/SubmissionDetailScreen';
import SubmissionHistoryScreen from '../screens/SubmissionDetail/SubmissionHistoryScreen';
import { ROUTES } from './routes';

export const STACK_SCREENS = {
  [ROUTES.formFill]: FormFillScreen,
  [ROUTES.formList]: FormListScreen,
  [ROUTES.mySubmissions]: MySubmissionsScreen,
  [ROUTES.settings]: SettingsScreen,
  [ROUTES.submissionDetail]: SubmissionDetailScreen,
  [ROUTES.submissionHistory]: SubmissionHistoryScreen,
};
