import { ROUTES } from '../../navigation/routes';

export default {
  [ROUTES.submissionDetail]: () => require('./SubmissionDetailScreen').default,
  [ROUTES.submissionHistory]: () =>
    require('./SubmissionHistoryScreen').default,
};
