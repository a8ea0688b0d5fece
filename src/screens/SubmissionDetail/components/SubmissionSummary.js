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
import { calculateScore, findLocation } from '../../../domain/forms/summary';
import LocationEvidence from '../../../fields/location/LocationEvidence';
import LocationMap from '../../../fields/location/LocationMap';
import { getErrorMessage } from '../../../i18n/errorMessages';
import {
  formatDate,
  formatNumber,
  formatTimestamp,
} from '../../../i18n/format';
import { selectUser } from '../../../store/sessionSlice';
import { makeStyles } from '../../../theme';

const isAwaitingUpload = ({ status, operation, isOutcomeUnknown }) =>
  status === 'queued' && operation !== 'deleteSubmission' && !isOutcomeUnknown;

const SubmissionSummary = ({ submission, version }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useSelector(selectUser);
  const authorName = submission.authorName ?? user.displayName;
  const answers = useMemo(
    () => listAnswers(buildLayout(version.fields), submission.values),
    [version, submission.values],
  );
  const location = findLocation(answers);
  const score = calculateScore(answers);
  const scoreText =
    score !== null && t('submission.score', { score: formatNumber(score) });

  return (
    <Column gap="md">
      {submission.status === 'failed' && (
        <Notice tone="error" message={getFailureMessage(submission)} />
      )}
      {isAwaitingUpload(submission) && (
        <Notice
          icon="cloud-upload-outline"
          message={t('submission.queuedHint')}
        />
      )}
      {submission.isOutcomeUnknown && (
        <Notice message={getErrorMessage('outcome_unknown')} />
      )}
      {submission.erasedAt && (
        <Notice
          icon="eraser"
          message={t('privacy.erasedNotice', {
            date: formatDate(submission.erasedAt),
          })}
        />
      )}
      <DividedCard>
        <Column>
          <ListRow
            leading={
              <Avatar
                userId={submission.authorId ?? user.id}
                name={authorName}
              />
            }
            title={authorName}
            subtitle={formatTimestamp(submission.createdAt)}
            tag={<SubmissionStatusTag submission={submission} />}
          />
          {location && (
            <Column
              testID="submission-location"
              gap="md"
              style={styles.location}
            >
              <LocationMap location={location} />
              <LocationEvidence location={location} />
            </Column>
          )}
        </Column>
        {scoreText && (
          <Column gap="sm" padding="lg">
            <Text variant="sheetTitle">{scoreText}</Text>
            <ProgressBar label={scoreText} progress={score / 100} />
          </Column>
        )}
        {submission.consentedAt && (
          <ListRow
            icon="shield-check-outline"
            tone="success"
            title={t('privacy.consent.agreedAt')}
            subtitle={formatTimestamp(submission.consentedAt)}
          />
        )}
      </DividedCard>
    </Column>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  location: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));

export default SubmissionSummary;
