import { parseAnswer } from '../forms/evaluation';
import { MAX_ANSWER_LENGTH, MAX_SCORE } from './limits';

// Each rule is a field definition, so a setting is parsed and reported like an answer.
const REQUIRED_DECIMAL = { type: 'decimal', required: true };
const RANGE_RULES = {
  number: { min: { type: 'number' }, max: { type: 'number' } },
  decimal: { min: { type: 'decimal' }, max: { type: 'decimal' } },
  slider: {
    min: REQUIRED_DECIMAL,
    max: REQUIRED_DECIMAL,
    step: { ...REQUIRED_DECIMAL, min: 0.000001 },
  },
};
export const MAX_LENGTH_RULE = {
  type: 'number',
  min: 1,
  max: MAX_ANSWER_LENGTH,
};
export const SCORE_RULE = { type: 'decimal', min: 0, max: MAX_SCORE };
export const COMPARISON_RULE = { type: 'decimal' };

export const getRangeRules = field => RANGE_RULES[field.type] ?? {};

/** Returns a number, null for empty text, or invalid text unchanged so that the draft keeps it. */
export const parseNumberSetting = (rule, text) => {
  const { value = null, errorCode } = parseAnswer(rule, text);
  return errorCode ? text : value;
};

export const findNumberSettingError = (rule, value) =>
  parseAnswer(rule, value).errorCode;

export const hasInvalidNumberSetting = field =>
  [
    ...Object.entries(getRangeRules(field)).map(([name, rule]) => [
      rule,
      field[name],
    ]),
    ...(field.options ?? []).map(option => [SCORE_RULE, option.score]),
    [MAX_LENGTH_RULE, field.maxLength],
  ].some(
    ([rule, value]) =>
      typeof value === 'string' || findNumberSettingError(rule, value),
  );
