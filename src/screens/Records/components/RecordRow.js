import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import SubmissionRow from '../../../components/submissions/SubmissionRow';
import SubmissionStatusTag from '../../../components/submissions/SubmissionStatusTag';
import Tag from '../../../components/Tag';
import { formatNumber, formatShortTimestamp } from '../../../i18n/format';

/** Nearly every row is synced, so only the exceptions show their status. */
export const hasStatusTag = ({ status, deletedAt }) =>
  Boolean(deletedAt) || status !== 'synced';

/** `formatCreationTime` can omit the day where a heading names it. */
const RecordRow = ({
  submission,
  formatCreationTime = formatShortTimestamp,
}) => {
  const { t } = useTranslation();
  const { authorId, authorName, createdAt, score } = submission;
  const scoreTag = score !== null && (
    <Tag
      tone="accent"
      label={t('submission.score', { score: formatNumber(score) })}
    />
  );

  return (
    <SubmissionRow
      submission={submission}
      leading={<Avatar name={authorName} userId={authorId} />}
      subtitle={t('records.byline', {
        author: authorName,
        time: formatCreationTime(createdAt),
      })}
      tag={
        hasStatusTag(submission) ? (
          <SubmissionStatusTag submission={submission} />
        ) : (
          scoreTag
        )
      }
    />
  );
};

export default memo(RecordRow);
