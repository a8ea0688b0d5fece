import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Encoded, so that an answer cannot add recipients or a message body. */
export const buildEmailUrl = email =>
  `mailto:${encodeURIComponent(email).replace('%40', '@')}`;

/** The library reads international numbers, and drops a trunk prefix such as the 0 of "+44 (0)117". */
export const buildPhoneUrl = phone => {
  const [numberText] = phone.split(/[ex#]/i);
  return `tel:${parsePhoneNumberFromString(numberText)?.number ?? numberText.replace(/[^\d+]/g, '')}`;
};
