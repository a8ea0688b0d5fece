import Big from 'big.js';
import AnswerError from '../AnswerError';
import { parseNumber } from '../numbers';

export const parseDecimal = (rawValue, field) => {
  const number = parseNumber(rawValue);
  if (number < (field.min ?? -Infinity) || number > (field.max ?? Infinity)) {
    throw new AnswerError('out_of_range');
  }
  return number;
};

export const parseInteger = (rawValue, field) => {
  const number = parseDecimal(rawValue, field);
  // "1.000" is one thousand in German, so it must not be stored as 1.
  const hasSeparator = typeof rawValue === 'string' && /[.,]/.test(rawValue);
  if (hasSeparator || !Number.isInteger(number)) {
    throw new AnswerError('not_integer');
  }
  return number;
};

export const findRangeError = field =>
  (field.min ?? -Infinity) > (field.max ?? Infinity) ? 'min_above_max' : null;

export const findSliderError = field => {
  if (field.min >= field.max) {
    return 'min_above_max';
  }
  return Big(field.max).minus(field.min).lt(field.step)
    ? 'step_too_large'
    : null;
};

/** The slider step nearest to `value`, without binary rounding errors. */
export const snapToStep = (value, { min, max, step }) => {
  const stepCount = Math.round((value - min) / step);
  const snapped = Big(step).times(stepCount).plus(min).toNumber();
  return Math.min(max, Math.max(min, snapped));
};
