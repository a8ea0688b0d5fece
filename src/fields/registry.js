import calculated from './calculated';
import date from './date';
import dateTime from './dateTime';
import decimal from './decimal';
import email from './email';
import longText from './longText';
import multiChoice from './multiChoice';
import number from './number';
import phone from './phone';
import rating from './rating';
import section from './section';
import singleChoice from './singleChoice';
import slider from './slider';
import text from './text';
import time from './time';
import yesNo from './yesNo';

/**
 * Per field type:
 * - `icon`
 * - `Input`, with the props `field`, `path`, `value` (raw, null when empty), `hasError`,
 *   `onChange(rawValue)` and `onBlur()`
 * - `isTyped`: the field counts as touched on blur instead of on its first change
 * - `formatValue(value, field)`, the stored value as text
 * - `Display` (optional), with the props `field`, `value` and `submission`
 * - `Badge` (optional), shown beside the label, with the props `field` and `value`
 */
export const FIELD_TYPES = {
  calculated,
  date,
  dateTime,
  decimal,
  email,
  longText,
  multiChoice,
  number,
  phone,
  rating,
  section,
  singleChoice,
  slider,
  text,
  time,
  yesNo,
};

export const formatAnswer = (value, field) =>
  FIELD_TYPES[field.type].formatValue(value, field);
