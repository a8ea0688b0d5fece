import { getMaxLength } from '../domain/forms/fieldRules/text';
import i18next from '../i18n';
import { formatNumber } from '../i18n/format';

const getMessageKey = (code, field) => {
  if (code === 'required' && field.type === 'section') {
    return 'row_required';
  }
  if (code === 'out_of_range' && typeof field.min !== 'number') {
    return 'above_max';
  }
  if (code === 'out_of_range' && typeof field.max !== 'number') {
    return 'below_min';
  }
  return code;
};

export const getAnswerErrorMessage = (code, field) =>
  i18next.t(
    [
      `answerErrors.${getMessageKey(code, field)}`,
      'answerErrors.invalid_value',
    ],
    {
      // Selects a message such as required_photo where one exists.
      context: field.type,
      maxCount: field.maxCount,
      min: formatNumber(field.min),
      max: formatNumber(field.max),
      maxLength: formatNumber(getMaxLength(field)),
    },
  );
