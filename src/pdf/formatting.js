import i18next from '../i18n';
import { formatDate, formatPair, formatTime } from '../i18n/format';

/** Never "Today": a document is read on other days too. */
export const formatFullTimestamp = value =>
  formatPair(formatDate(value), formatTime(value));

/** Skips the falsy elements of `details`. */
export const joinDetails = details =>
  details.filter(Boolean).join(i18next.t('submission.pdf.separator'));
