import calculated from './calculated';
import date from './date';
import dateTime from './dateTime';
import decimal from './decimal';
import longText from './longText';
import multiChoice from './multiChoice';
import number from './number';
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
 * - `isBadgeVisible(value, field)` (optional), for a `Badge` that only some values have
 */
export const FIELD_TYPES = {
  calculated,
  date,
  dateTime,
  decimal,
  longText,
  multiChoice,
  number,
  rating,
  section,
  singleChoice,
  slider,
  text,
  time,
  yesNo,

  // These types use large libraries, so they are evaluated on first use.
  get barcode() {
    return require('./barcode').default;
  },
  get email() {
    return require('./email').default;
  },
  get file() {
    return require('./file').default;
  },
  get location() {
    return require('./location').default;
  },
  get phone() {
    return require('./phone').default;
  },
  get photo() {
    return require('./photo').default;
  },
  get signature() {
    return require('./signature').default;
  },
  get video() {
    return require('./video').default;
  },
};

export const formatAnswer = (value, field) =>
  FIELD_TYPES[field.type].formatValue(value, field);
