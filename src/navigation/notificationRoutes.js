import { CommonActions } from '@react-navigation/native';
import { ROUTES } from './routes';

/** The action that opens the task or report of a notification or a reminder. */
export const navigateToSubject = ({ kind, subjectId }) =>
  kind === 'reportReady'
    ? CommonActions.navigate(ROUTES.reports, { reportId: subjectId })
    : CommonActions.navigate(ROUTES.taskDetail, { taskId: subjectId });
