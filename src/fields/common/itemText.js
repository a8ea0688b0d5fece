import { sanitizeText } from '../../domain/text';

/** The server's limit for a media item's caption, signer name and file name. */
export const MAX_ITEM_TEXT_LENGTH = 300;

/** Returns text that the server accepts in a media item, or undefined if `text` is blank. */
export const parseItemText = text =>
  Array.from(sanitizeText(text)).slice(0, MAX_ITEM_TEXT_LENGTH).join('') ||
  undefined;
