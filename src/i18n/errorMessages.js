import i18next from './index';

/** The user's text for the code of an AppError or an API error. */
export const getErrorMessage = code =>
  i18next.t([`errors.${code}`, 'errors.unknown']);
