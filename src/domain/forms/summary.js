import { findOption, formatOptionLabels, hasScores } from './fieldRules/choice';
import { isAnswered } from './layout';

const TITLE_FIELD_TYPES = ['text', 'singleChoice', 'multiChoice'];
const MAX_TITLE_LENGTH = 80;

/** The first location that is not personal. It is the submission's position. */
export const findLocation = answers =>
  answers.find(({ field }) => field.type === 'location' && !field.isPersonal)
    ?.value;

// A scored answer such as "Pass" does not identify a submission.
const isTitleField = field =>
  TITLE_FIELD_TYPES.includes(field.type) &&
  !field.isPersonal &&
  !hasScores(field);

const findTitleText = answers => {
  const answer = answers.find(({ field }) => isTitleField(field));
  if (!answer) {
    return null;
  }
  return answer.field.type === 'text'
    ? answer.value
    : formatOptionLabels(answer.value, answer.field);
};

/** The place's name, else the first text or unscored choice answer that is not personal. */
export const findTitle = answers => {
  const text = findLocation(answers)?.placeName || findTitleText(answers);
  return (
    text &&
    Array.from(text.replace(/\s+/g, ' ')).slice(0, MAX_TITLE_LENGTH).join('')
  );
};

/**
 * The percentage of the attainable points, to one decimal place. An option without
 * a score means "not applicable" and counts on neither side. Personal answers are
 * excluded, because everyone who sees the submission sees its score.
 */
export const calculateScore = answers => {
  let points = 0;
  let maxPoints = 0;
  for (const { field, value } of answers) {
    const isScorable = field.type === 'singleChoice' && !field.isPersonal;
    const score = isScorable ? findOption(field, value).score : null;
    if (typeof score === 'number') {
      points += score;
      maxPoints += Math.max(...field.options.map(option => option.score ?? 0));
    }
  }
  return maxPoints > 0 ? Math.round((points / maxPoints) * 1000) / 10 : null;
};

export const countAnswers = questions => {
  const inputs = questions.filter(({ field }) => field.type !== 'calculated');
  return {
    answeredCount: inputs.filter(isAnswered).length,
    questionCount: inputs.length,
  };
};
