import { findOption } from '../forms/fieldRules/choice';
import { listAnswers } from '../forms/layout';
import { MEDIA_KINDS } from '../forms/mediaItems';

export const DEFAULT_SORT = { sortBy: '$createdAt', isDescending: true };

const COLLATOR = new Intl.Collator();

const getCreationTime = submission => Date.parse(submission.createdAt);

const BUILT_IN_KEYS = new Map([
  ['$createdAt', getCreationTime],
  ['$title', submission => submission.title],
  ['$author', submission => submission.authorName],
  ['$score', submission => submission.score],
]);

const getAnswerKey = ({ field, value }) => {
  switch (field.type) {
    case 'singleChoice':
      return findOption(field, value).label;
    case 'multiChoice':
      return findOption(field, value[0]).label;
    case 'dateTime':
      return Date.parse(value);
    case 'location':
      return value.placeName ?? null;
    default:
      return MEDIA_KINDS.includes(field.type) ? value.length : value;
  }
};

const getSortKey = (submission, sortBy, layoutsByVersion) => {
  if (BUILT_IN_KEYS.has(sortBy)) {
    return BUILT_IN_KEYS.get(sortBy)(submission);
  }
  const layout = layoutsByVersion.get(submission.templateVersion);
  const answer =
    layout &&
    listAnswers(layout, submission.values).find(
      ({ field }) => field.id === sortBy,
    );
  return answer ? getAnswerKey(answer) : null;
};

const compareKeys = (first, second, isDescending) => {
  if (first === null || second === null) {
    return (first === null) - (second === null);
  }
  const order =
    typeof first === 'string'
      ? COLLATOR.compare(first, second)
      : first - second;
  return isDescending ? -order : order;
};

/** Orders as the server does: empty cells last, and equal cells newest first. */
export const sortSubmissions = (
  submissions,
  { sortBy, isDescending },
  layoutsByVersion,
) =>
  submissions
    .map(submission => ({
      submission,
      key: getSortKey(submission, sortBy, layoutsByVersion),
    }))
    .sort(
      (first, second) =>
        compareKeys(first.key, second.key, isDescending) ||
        getCreationTime(second.submission) - getCreationTime(first.submission),
    )
    .map(({ submission }) => submission);
