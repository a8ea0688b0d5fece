import barcode from './barcode';
import calculated from './calculated';
import date from './date';
import dateTime from './dateTime';
import decimal from './decimal';
import email from './email';
import file from './file';
import location from './location';
import longText from './longText';
import multiChoice from './multiChoice';
import number from './number';
import phone from './phone';
import photo from './photo';
import rating from './rating';
import section from './section';
import signature from './signature';
import singleChoice from './singleChoice';
import slider from './slider';
import text from './text';
import time from './time';
import video from './video';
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
  barcode,
  calculated,
  date,
  dateTime,
  decimal,
  email,
  file,
  location,
  longText,
  multiChoice,
  number,
  phone,
  photo,
  rating,
  section,
  signature,
  singleChoice,
  slider,
  text,
  time,
  video,
  yesNo,
};

export const formatAnswer = (value, field) =>
  FIELD_TYPES[field.type].formatValue(value, field);
