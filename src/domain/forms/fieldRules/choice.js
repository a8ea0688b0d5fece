import AnswerError from '../AnswerError';

export const findOption = (field, optionId) =>
  field.options.find(option => option.id === optionId);

/** `value` is one option id or a list of them. */
export const formatOptionLabels = (value, field) =>
  [value]
    .flat()
    .map(optionId => findOption(field, optionId).label)
    .join(', ');

export const parseSingleChoice = (rawValue, field) => {
  if (!findOption(field, rawValue)) {
    throw new AnswerError('unknown_option');
  }
  return rawValue;
};

export const parseMultiChoice = (rawValue, field) => {
  if (!Array.isArray(rawValue)) {
    throw new AnswerError('invalid_value');
  }
  const selectedIds = new Set(
    rawValue.map(optionId => parseSingleChoice(optionId, field)),
  );
  return field.options
    .map(option => option.id)
    .filter(id => selectedIds.has(id));
};

export const parseYesNo = rawValue => {
  if (typeof rawValue !== 'boolean') {
    throw new AnswerError('invalid_value');
  }
  return rawValue;
};

export const findOptionsError = ({ options }) => {
  if (options.length === 0) {
    return 'no_options';
  }
  if (options.some(option => !option.label.trim())) {
    return 'option_without_label';
  }
  const uniqueIds = new Set(options.map(option => option.id));
  return uniqueIds.size < options.length ? 'duplicate_option' : null;
};

export const hasScores = field =>
  field.type === 'singleChoice' &&
  field.options.some(option => typeof option.score === 'number');
