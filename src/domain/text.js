// The server removes the same characters: PostgreSQL or XML cannot store them.
// With the u flag, the surrogate range matches only unpaired halves.
const UNSTORABLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]/gu;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

export const sanitizeText = text =>
  text.replace(UNSTORABLE_CHARACTERS, '').trim();

export const countCodePoints = text => Array.from(text).length;

export const countUtf8Bytes = text => new TextEncoder().encode(text).length;

export const normalizeForSearch = text =>
  text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();

/** Whether `text` contains every word of `query`, ignoring case and accents. */
export const matchesQuery = (text, query) => {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
};

export const getInitials = name =>
  name
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, 2)
    .map(word => Array.from(word)[0].toUpperCase())
    .join('');
