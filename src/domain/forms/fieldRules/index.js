import {
  findOptionsError,
  parseMultiChoice,
  parseSingleChoice,
  parseYesNo,
} from './choice';
import { parseLocation } from './location';
import { parseMediaItems } from './media';
import {
  findRangeError,
  findSliderError,
  parseDecimal,
  parseInteger,
} from './numeric';
import { parseRows } from './section';
import { parseDate, parseDateTime, parseTime } from './temporal';
import { parseEmail, parsePhone, parseText } from './text';

/**
 * Per field type:
 * - parseValue(rawValue, field) returns the stored form of a non-empty input or throws AnswerError.
 * - findDefinitionError(field) returns the code of a setting that prevents publishing.
 * - isNumeric marks the types that formulas and aggregates can use.
 */
export const FIELD_RULES = {
  barcode: { parseValue: parseText },
  calculated: { isNumeric: true },
  date: { parseValue: parseDate },
  dateTime: { parseValue: parseDateTime },
  decimal: {
    parseValue: parseDecimal,
    findDefinitionError: findRangeError,
    isNumeric: true,
  },
  email: { parseValue: parseEmail },
  file: { parseValue: parseMediaItems },
  location: { parseValue: parseLocation },
  longText: { parseValue: parseText },
  multiChoice: {
    parseValue: parseMultiChoice,
    findDefinitionError: findOptionsError,
  },
  number: {
    parseValue: parseInteger,
    findDefinitionError: findRangeError,
    isNumeric: true,
  },
  phone: { parseValue: parsePhone },
  photo: { parseValue: parseMediaItems },
  rating: { parseValue: parseInteger, isNumeric: true },
  section: { parseValue: parseRows },
  signature: { parseValue: parseMediaItems },
  singleChoice: {
    parseValue: parseSingleChoice,
    findDefinitionError: findOptionsError,
  },
  slider: {
    parseValue: parseDecimal,
    findDefinitionError: findSliderError,
    isNumeric: true,
  },
  text: { parseValue: parseText },
  time: { parseValue: parseTime },
  video: { parseValue: parseMediaItems },
  yesNo: { parseValue: parseYesNo },
};
