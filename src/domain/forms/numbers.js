import AnswerError from './AnswerError';

// Integers up to this magnitude are exact in JavaScript and in spreadsheets.
export const MAX_MAGNITUDE = 999999999999999;

// Arabic-Indic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width digits.
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0x1040, 0xff10,
];
const NUMBER_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
// "1,234" is 1234 in English and 1.234 in French.
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

export const normalizeDigits = text =>
  text.replace(/[\u0660-\uff19]/g, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(
      start => codePoint >= start && codePoint <= start + 9,
    );
    return zero ? String(codePoint - zero) : character;
  });

const parseNumberText = rawText => {
  const text = normalizeDigits(rawText)
    .replace('\u066b', '.')
    .replace('\u2212', '-');
  if (!NUMBER_PATTERN.test(text)) {
    throw new AnswerError('invalid_number');
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    throw new AnswerError('ambiguous_number');
  }
  return Number(text.replace(',', '.'));
};

export const parseNumber = rawValue => {
  const number =
    typeof rawValue === 'string' ? parseNumberText(rawValue) : rawValue;
  if (typeof number !== 'number') {
    throw new AnswerError('invalid_number');
  }
  if (Math.abs(number) > MAX_MAGNITUDE) {
    throw new AnswerError('number_too_large');
  }
  return number;
};
