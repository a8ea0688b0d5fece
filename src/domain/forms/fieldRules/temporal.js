import moment from 'moment';
import AnswerError from '../AnswerError';

export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';
export const DATE_TIME_FORMAT = 'YYYY-MM-DDTHH:mm:00Z';

const DATE_SOURCE = '[1-9]\\d{3}-\\d{2}-\\d{2}';
const TIME_SOURCE = '([01]\\d|2[0-3]):[0-5]\\d';
const OFFSET_SOURCE = '(Z|[+-](0\\d|1[0-4]):[0-5]\\d)';
const DATE_PATTERN = new RegExp(`^${DATE_SOURCE}$`);
const TIME_PATTERN = new RegExp(`^${TIME_SOURCE}$`);
const DATE_TIME_PATTERN = new RegExp(
  `^${DATE_SOURCE}T${TIME_SOURCE}(:[0-5]\\d(\\.\\d{1,9})?)?${OFFSET_SOURCE}$`,
);

const validateDatedText = (rawValue, pattern) => {
  const isValid =
    typeof rawValue === 'string' &&
    pattern.test(rawValue) &&
    moment
      .utc(rawValue.slice(0, DATE_FORMAT.length), DATE_FORMAT, true)
      .isValid();
  if (!isValid) {
    throw new AnswerError('invalid_date');
  }
  return rawValue;
};

export const parseDate = rawValue => validateDatedText(rawValue, DATE_PATTERN);

export const parseDateTime = rawValue =>
  validateDatedText(rawValue, DATE_TIME_PATTERN);

export const parseTime = rawValue => {
  if (typeof rawValue !== 'string' || !TIME_PATTERN.test(rawValue)) {
    throw new AnswerError('invalid_time');
  }
  return rawValue;
};
