import { ROUTES } from '../../navigation/routes';
import SubmissionDetailScreen from './SubmissionDetailScreen';
import SubmissionHistoryScreen from './SubmissionHistoryScreen';

export default {
  [ROUTES.submissionDetail]: SubmissionDetailScreen,
  [ROUTES.submissionHistory]: SubmissionHistoryScreen,
};
