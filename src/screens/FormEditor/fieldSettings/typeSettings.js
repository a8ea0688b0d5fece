import FormulaSettings from './FormulaSettings';
import {
  AccuracySettings,
  CountSettings,
  LengthSettings,
  RangeSettings,
  RatingSettings,
} from './LimitSettings';
import OptionSettings from './OptionSettings';

/** The settings that only some types have, besides switches. Each takes `field` and `onChange(changes)`. */
export const TYPE_SETTINGS = {
  barcode: LengthSettings,
  calculated: FormulaSettings,
  decimal: RangeSettings,
  file: CountSettings,
  location: AccuracySettings,
  longText: LengthSettings,
  multiChoice: OptionSettings,
  number: RangeSettings,
  photo: CountSettings,
  rating: RatingSettings,
  singleChoice: OptionSettings,
  slider: RangeSettings,
  text: LengthSettings,
};
