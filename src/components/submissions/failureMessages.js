import { hasTransientFailure } from '../../domain/queue';
import i18next from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';

export const getFailureMessage = record =>
  hasTransientFailure(record)
    ? i18next.t('submission.failedTransient')
    : getErrorMessage(record.errorCode);
