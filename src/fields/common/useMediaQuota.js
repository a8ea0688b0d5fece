import {
  listMediaItems,
  MAX_COUNTS_PER_SUBMISSION,
} from '../../domain/forms/mediaItems';
import { useEvaluation } from '../form/useAnswerForm';
import { useFormContext } from '../FormContext';

const buildQuota = (usedCount, maxCount) => ({
  usedCount,
  maxCount,
  remainingCount: Math.max(0, maxCount - usedCount),
});

/**
 * The field's own limit or the submission's, whichever is nearer.
 * `isShared` says that `usedCount` includes the items of other questions.
 */
const useMediaQuota = (field, value) => {
  const submissionCount = useEvaluation(
    useFormContext().answerForm,
    ({ questions }) =>
      listMediaItems(questions).filter(({ kind }) => kind === field.type)
        .length,
  );
  const fieldQuota = buildQuota(value?.length ?? 0, field.maxCount);
  const submissionQuota = buildQuota(
    submissionCount,
    MAX_COUNTS_PER_SUBMISSION[field.type] ?? Infinity,
  );
  const quota =
    submissionQuota.remainingCount < fieldQuota.remainingCount
      ? submissionQuota
      : fieldQuota;

  return { ...quota, isShared: quota.usedCount > fieldQuota.usedCount };
};

export default useMediaQuota;
