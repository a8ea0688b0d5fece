import { countCodePoints } from '../../text';
import AnswerError from '../AnswerError';
import { normalizeDigits } from '../numbers';

const DEFAULT_MAX_LENGTH = 500;
const DEFAULT_LONG_MAX_LENGTH = 5000;
const EMAIL_PATTERN = /^[^@\s]+@[^@\s]+$/;
const PHONE_PATTERN =
  /^(\(?\+?[\d ().\-/\u00a0\u2010-\u2015]+)((x|ext\.?|#) ?\d{1,6})?$/i;
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const MIN_PHONE_DIGITS = 3;
const MAX_PHONE_DIGITS = 17;

export const getMaxLength = field =>
  field.maxLength ??
  (['longText', 'barcode'].includes(field.type)
    ? DEFAULT_LONG_MAX_LENGTH
    : DEFAULT_MAX_LENGTH);

export const isEmailAddress = text => EMAIL_PATTERN.test(text);

export const parseText = (rawValue, field) => {
  if (typeof rawValue !== 'string') {
    throw new AnswerError('invalid_value');
  }
  if (countCodePoints(rawValue) > getMaxLength(field)) {
    throw new AnswerError('too_long');
  }
  return rawValue;
};

export const parseEmail = (rawValue, field) => {
  const email = parseText(rawValue, field);
  if (!isEmailAddress(email)) {
    throw new AnswerError('invalid_email');
  }
  return email;
};

export const parsePhone = (rawValue, field) => {
  // Contacts apps wrap a copied number in invisible direction marks.
  const phone = normalizeDigits(parseText(rawValue, field)).replace(
    DIRECTION_MARKS,
    '',
  );
  const digitCount =
    PHONE_PATTERN.exec(phone)?.[1].replace(/\D/g, '').length ?? 0;
  if (digitCount < MIN_PHONE_DIGITS || digitCount > MAX_PHONE_DIGITS) {
    throw new AnswerError('invalid_phone');
  }
  return phone;
};
