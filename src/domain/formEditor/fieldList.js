import { UNARY_OPERATORS } from '../forms/definition';
import { FIELD_RULES } from '../forms/fieldRules';
import { buildLayout } from '../forms/layout';
import { splitList } from '../lists';
import { createRule } from './conditionRules';
import { convertField, generateElementId } from './fieldDefaults';

const findFieldIndex = (fields, fieldId) =>
  fields.findIndex(field => field.id === fieldId);

/** A field on its own, or a section with its fields. */
export const getFieldBlock = (fields, fieldId) => {
  const startIndex = findFieldIndex(fields, fieldId);
  if (fields[startIndex].type !== 'section') {
    return [fields[startIndex]];
  }
  const endIndex = fields.findIndex(
    (field, index) => index > startIndex && field.type === 'section',
  );
  return fields.slice(startIndex, endIndex === -1 ? undefined : endIndex);
};

export const insertItems = (items, index, newItems) => [
  ...items.slice(0, index),
  ...newItems,
  ...items.slice(index),
];

export const removeFields = (fields, removedFields) =>
  fields.filter(field => !removedFields.some(({ id }) => id === field.id));

/** A null `previousId` inserts at the start. */
export const insertFieldsAfter = (fields, previousId, newFields) =>
  insertItems(fields, findFieldIndex(fields, previousId) + 1, newFields);

export const moveFieldsAfter = (fields, previousId, movedFields) =>
  insertFieldsAfter(removeFields(fields, movedFields), previousId, movedFields);

/** The index ranges of each section's fields, of at most `maxLength` each. `endIndex` is exclusive. */
export const listFieldRanges = (fields, maxLength) =>
  buildLayout(fields).sections.flatMap(section =>
    splitList(section.fields, maxLength).map(rangeFields => ({
      header: section.header,
      startIndex: fields.indexOf(rangeFields[0]),
      endIndex: fields.indexOf(rangeFields.at(-1)) + 1,
    })),
  );

/** `orderedFields` is a permutation of the range that starts at `startIndex`. */
export const applyFieldOrder = (fields, startIndex, orderedFields) =>
  insertItems(removeFields(fields, orderedFields), startIndex, orderedFields);

const mapRules = ({ visibilityCondition }, mapRule) =>
  visibilityCondition && {
    ...visibilityCondition,
    rules: visibilityCondition.rules.map(mapRule),
  };

/** Rules on the field are reset, unless their values also suit the new type. */
export const changeFieldType = (fields, fieldId, type) => {
  const original = fields[findFieldIndex(fields, fieldId)];
  const converted = convertField(original, type);
  const keepsRules =
    [original, converted].every(field => field.options) ||
    [original, converted].every(field => FIELD_RULES[field.type].isNumeric);
  const adaptRule = rule =>
    rule.fieldId !== fieldId ||
    keepsRules ||
    UNARY_OPERATORS.includes(rule.operator)
      ? rule
      : { ...createRule(converted), value: null };

  return fields.map(field =>
    field === original
      ? converted
      : { ...field, visibilityCondition: mapRules(field, adaptRule) },
  );
};

/** Gives the fields in `fieldIds` new ids, and updates the formulas and conditions in `fields`. */
export const replaceFieldIds = (fields, fieldIds) => {
  const newIds = new Map(fieldIds.map(id => [id, generateElementId()]));
  const getId = id => newIds.get(id) ?? id;

  return fields.map(field => ({
    ...field,
    id: getId(field.id),
    visibilityCondition: mapRules(field, rule => ({
      ...rule,
      fieldId: getId(rule.fieldId),
    })),
    ...(field.formula && {
      formula: field.formula.replace(
        /\{([\w-]+)\}/g,
        (_, id) => `{${getId(id)}}`,
      ),
    }),
  }));
};

/** References between the copied fields point at the copies. */
export const copyFields = fields =>
  replaceFieldIds(
    fields,
    fields.map(field => field.id),
  );
