import { FIELD_RULES } from './fieldRules';
import { findOption } from './fieldRules/choice';
import { getReferencedIds, parseFormula } from './formulas';
import { buildLayout } from './layout';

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
  if (UNARY_OPERATORS.includes(rule.operator)) {
    return null;
  }
  const isUnknownOption = source.options && !findOption(source, rule.value);
  return (rule.value ?? '') === '' || isUnknownOption
    ? 'condition_value_missing'
    : null;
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

/** Maps the id of each field that prevents publishing to the code of its first problem. */
export const findDefinitionErrors = fields => {
  const layout = buildLayout(fields);
  const earlierIds = new Set();
  const errors = {};

  for (const field of fields) {
    const code = findFieldError({ field, layout, earlierIds });
    if (code) {
      errors[field.id] = code;
    }
    earlierIds.add(field.id);
  }
  return errors;
};
