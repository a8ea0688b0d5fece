import AnswerError from '../AnswerError';

export const MAX_ROWS = 200;

export const parseRows = rawValue => {
  if (!Array.isArray(rawValue)) {
    throw new AnswerError('invalid_value');
  }
  if (rawValue.length > MAX_ROWS) {
    throw new AnswerError('too_many_rows');
  }
  return rawValue;
};
