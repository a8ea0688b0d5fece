import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Avatar from '../../../components/Avatar';
import DividedCard from '../../../components/DividedCard';
import { Column } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import ProgressBar from '../../../components/ProgressBar';
import { getFailureMessage } from '../../../components/submissions/failureMessages';
import SubmissionStatusTag from '../../../components/submissions/SubmissionStatusTag';
import Text from '../../../components/Text';
import { buildLayout, listAnswers } from '../../../domain/forms/layout';
import { calculateScore } from '../../../domain/forms/summary';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { formatNumber, formatTimestamp } from '../../../i18n/format';
import { selectUser } from '../../../store/sessionSlice';

const SubmissionSummary = ({ submission, version }) => {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const authorName = submission.authorName ?? user.displayName;
  const score = useMemo(
    () =>
      calculateScore(
        listAnswers(buildLayout(version.fields), submission.values),
      ),
    [version, submission.values],
  );
  const scoreText =
    score !== null && t('submission.score', { score: formatNumber(score) });

  return (
    <Column gap="md">
      {submission.status === 'failed' && (
        <Notice tone="error" message={getFailureMessage(submission)} />
      )}
      {submission.isOutcomeUnknown && (
        <Notice message={getErrorMessage('outcome_unknown')} />
      )}
      <DividedCard>
        <ListRow
          leading={<Avatar name={authorName} />}
          title={authorName}
          subtitle={formatTimestamp(submission.createdAt)}
          trailing={<SubmissionStatusTag submission={submission} />}
        />
        {scoreText && (
          <Column gap="sm" padding="lg">
            <Text variant="sheetTitle">{scoreText}</Text>
            <ProgressBar label={scoreText} progress={score / 100} />
          </Column>
        )}
      </DividedCard>
    </Column>
  );
};

export default SubmissionSummary;
