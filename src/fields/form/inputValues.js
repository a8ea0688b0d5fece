import { v4 as generateUuid } from 'uuid';
import { CONSENT_PATH } from '../../domain/forms/consent';

// Every input starts as null. For an undefined value react-hook-form falls back to the default
// at the same path, which after a row's removal would be the removed row's answer.
const fillMissingValues = (fields, values) =>
  Object.fromEntries(fields.map(field => [field.id, values[field.id] ?? null]));

export const createRow = section => ({
  rowId: generateUuid(),
  values: fillMissingValues(section.fields, {}),
});

const buildSectionValues = ({ repeatId, fields }, values) => {
  if (!repeatId) {
    return fillMissingValues(fields, values);
  }
  const rows = values[repeatId] ?? [];
  return {
    [repeatId]: rows.map(row => ({
      rowId: row.rowId,
      values: fillMissingValues(fields, row.values),
    })),
  };
};

export const buildInputValues = (layout, values) =>
  Object.assign(
    layout.consentNotice
      ? { [CONSENT_PATH]: values[CONSENT_PATH] ?? null }
      : {},
    ...layout.sections.map(section => buildSectionValues(section, values)),
  );
