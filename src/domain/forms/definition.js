import { FIELD_RULES } from './fieldRules';
import { findOption } from './fieldRules/choice';
import { getReferencedIds, parseFormula } from './formulas';
import { buildLayout } from './layout';
import { MAX_COUNTS_PER_SUBMISSION } from './mediaItems';

// react-hook-form reserves these keys.
const RESERVED_IDS = ['prototype', 'root'];
export const UNARY_OPERATORS = ['isAnswered', 'isEmpty'];

const findOperandError = (field, operand) => {
  if (!operand) {
    return 'formula_field_missing';
  }
  if (!FIELD_RULES[operand.type].isNumeric) {
    return 'formula_field_not_numeric';
  }
  return operand.isPersonal && !field.isPersonal
    ? 'formula_reveals_personal'
    : null;
};

const findFormulaError = (field, layout) => {
  if (field.type !== 'calculated') {
    return null;
  }
  if (!parseFormula(field.formula)) {
    return 'invalid_formula';
  }
  return getReferencedIds(field.formula)
    .map(id => findOperandError(field, layout.fieldsById.get(id)))
    .find(Boolean);
};

/** Whether an answer to `source` can equal `value`. */
const isComparableValue = (value, source) => {
  if (source.options) {
    return Boolean(findOption(source, value));
  }
  if (FIELD_RULES[source.type].isNumeric) {
    return typeof value === 'number';
  }
  if (source.type === 'yesNo') {
    return typeof value === 'boolean';
  }
  return typeof value === 'string' && value.trim() !== '';
};

export const isRuleComplete = (rule, source) =>
  UNARY_OPERATORS.includes(rule.operator) ||
  isComparableValue(rule.value, source);

const findRuleError = (rule, { field, layout, earlierIds }) => {
  const source = layout.fieldsById.get(rule.fieldId);
  if (!source) {
    return 'condition_field_missing';
  }
  if (!earlierIds.has(source.id) || source.type === 'section') {
    return 'condition_field_not_earlier';
  }
  if (
    ![null, layout.getRepeatId(field.id)].includes(
      layout.getRepeatId(source.id),
    )
  ) {
    return 'condition_field_in_repeat';
  }
  return isRuleComplete(rule, source) ? null : 'condition_value_missing';
};

const findStructureError = (field, layout) => {
  if (field.type === 'calculated' && layout.cycleIds.has(field.id)) {
    return 'formula_cycle';
  }
  const section = layout.sections.find(({ header }) => header === field);
  return section?.fields.length === 0 ? 'empty_section' : null;
};

const findFieldError = context => {
  const { field, layout, earlierIds } = context;
  if (
    earlierIds.has(field.id) ||
    field.id in Object.prototype ||
    RESERVED_IDS.includes(field.id)
  ) {
    return 'unusable_id';
  }
  if (!field.label.trim()) {
    return 'no_label';
  }
  return (
    FIELD_RULES[field.type].findDefinitionError?.(field) ??
    findFormulaError(field, layout) ??
    field.visibilityCondition?.rules
      .map(rule => findRuleError(rule, context))
      .find(Boolean) ??
    findStructureError(field, layout)
  );
};

/** Finds the always-required media fields that exceed what one submission may hold. */
const findRequiredMediaErrors = layout => {
  const requiredFields = layout.sections
    .filter(section => !section.header?.visibilityCondition)
    .flatMap(section => section.fields)
    .filter(field => field.required && !field.visibilityCondition);

  return Object.fromEntries(
    Object.entries(MAX_COUNTS_PER_SUBMISSION)
      .flatMap(([type, maxCount]) =>
        requiredFields.filter(field => field.type === type).slice(maxCount),
      )
      .map(field => [field.id, 'too_many_required_media']),
  );
};

/** Maps the id of each field that prevents publishing to the code of its first problem. */
export const findDefinitionErrors = fields => {
  const layout = buildLayout(fields);
  const earlierIds = new Set();
  const errors = findRequiredMediaErrors(layout);

  for (const field of fields) {
    const code = findFieldError({ field, layout, earlierIds });
    if (code) {
      errors[field.id] = code;
    }
    earlierIds.add(field.id);
  }
  return errors;
};

/**
 * Finds the fields whose answers would be stored differently than in a published version. Reports
 * and charts read a field by its id across versions, so an id keeps one value type and one path.
 */
export const findCompatibilityErrors = (fields, publishedFields) => {
  const layout = buildLayout(fields);
  const publishedLayout = buildLayout(publishedFields);
  const errors = {};

  for (const { id, type, unit } of fields) {
    const publishedField = publishedLayout.fieldsById.get(id);
    if (!publishedField) {
      continue;
    }
    if (type !== publishedField.type) {
      errors[id] = 'type_changed';
    } else if (layout.getRepeatId(id) !== publishedLayout.getRepeatId(id)) {
      errors[id] = 'repeat_changed';
    } else if (publishedField.unit && publishedField.unit !== unit.trim()) {
      errors[id] = 'unit_changed';
    }
  }
  return errors;
};
