import { CommonActions } from '@react-navigation/native';
import { isReportKind } from '../domain/notifications';
import { ROUTES } from './routes';

/** The action that opens the task or report of a notification or a reminder. */
export const navigateToSubject = ({ kind, subjectId }) =>
  isReportKind(kind)
    ? CommonActions.navigate(ROUTES.reports, { reportId: subjectId })
    : CommonActions.navigate(ROUTES.taskDetail, { taskId: subjectId });
