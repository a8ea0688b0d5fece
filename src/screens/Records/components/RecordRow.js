import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import { Row } from '../../../components/Layout';
import SubmissionRow from '../../../components/submissions/SubmissionRow';
import SubmissionStatusTag from '../../../components/submissions/SubmissionStatusTag';
import Tag from '../../../components/Tag';
import { formatNumber, formatShortTimestamp } from '../../../i18n/format';
import { makeStyles } from '../../../theme';

/** Nearly every row is synced, so only the exceptions show their status. */
export const hasStatusTag = ({ status, deletedAt }) =>
  Boolean(deletedAt) || status !== 'synced';

const RecordRow = ({ submission }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { authorName, createdAt, score } = submission;

  return (
    <SubmissionRow
      submission={submission}
      leading={<Avatar name={authorName} />}
      subtitle={t('records.byline', {
        author: authorName,
        time: formatShortTimestamp(createdAt),
      })}
    >
      {(hasStatusTag(submission) || score !== null) && (
        <Row wrap gap="xs" style={styles.tags}>
          {hasStatusTag(submission) && (
            <SubmissionStatusTag submission={submission} />
          )}
          {score !== null && (
            <Tag
              tone="accent"
              label={t('submission.score', { score: formatNumber(score) })}
            />
          )}
        </Row>
      )}
    </SubmissionRow>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  tags: { marginTop: spacing.xs },
}));

export default memo(RecordRow);
