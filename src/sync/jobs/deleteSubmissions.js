import { deleteSubmission } from '../../api/submissions';
import { removeCachedSubmission } from './submissionCache';

const sendDeletion = async (scope, [record]) => {
  await deleteSubmission(scope.api, record.id);
  await removeCachedSubmission(scope, record.id);
  return [{ record, error: null }];
};

export const planDeletionJobs = records =>
  records.map(record => ({ records: [record], sendRecords: sendDeletion }));
