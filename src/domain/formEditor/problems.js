import {
  findCompatibilityErrors,
  findDefinitionErrors,
} from '../forms/definition';
import { TYPE_DEFAULTS } from './fieldDefaults';
import { hasInvalidNumberSetting } from './numberSettings';

/** The one problem that also prevents saving a draft. */
export const INVALID_SETTING = 'invalid_setting';
export const COMPATIBILITY_CODES = [
  'type_changed',
  'repeat_changed',
  'unit_changed',
];

/** Maps the id of each field that prevents publishing to the code of its first problem. */
export const findFieldProblems = (fields, publishedFields = []) => {
  const invalidFields = fields.filter(hasInvalidNumberSetting);
  // findDefinitionErrors requires numeric settings.
  const checkableFields = fields.map(field =>
    invalidFields.includes(field)
      ? { ...field, ...TYPE_DEFAULTS[field.type] }
      : field,
  );

  return {
    ...findCompatibilityErrors(fields, publishedFields),
    ...findDefinitionErrors(checkableFields),
    ...Object.fromEntries(
      invalidFields.map(field => [field.id, INVALID_SETTING]),
    ),
  };
};
