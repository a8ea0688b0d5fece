import { TEMPORAL_TYPES } from '../../domain/formEditor/conditionRules';
import { hasScores } from '../../domain/formEditor/fieldDefaults';
import {
  getReferencedId,
  OPERATOR_SIGNS,
  splitFormula,
} from '../../domain/formEditor/formulaSymbols';
import { isRuleComplete, UNARY_OPERATORS } from '../../domain/forms/definition';
import formatQuantity from '../../fields/common/formatQuantity';
import { formatAnswer } from '../../fields/registry';
import i18next from '../../i18n';
import { formatNumber, formatPair } from '../../i18n/format';

const DAYS_PER_YEAR = 365;

const t = i18next.getFixedT(null, null, 'formEditor');

export const getFieldLabel = field =>
  field.label.trim() ||
  t(field.type === 'section' ? 'field.untitledSection' : 'field.untitled');

export const getTypeName = type => t(`types.${type}`);

export const getProblemMessage = code =>
  t(`problems.${code}`, { defaultValue: t('problems.unknown') });

export const formatCopyName = (name, maxLength) =>
  t('copyName', { name }).slice(0, maxLength);

export const formatRetention = days => {
  if (days === null) {
    return t('settings.retentionNever');
  }
  return days % DAYS_PER_YEAR === 0
    ? t('settings.retentionYears', { count: days / DAYS_PER_YEAR })
    : t('settings.retentionDays', { count: days });
};

const describeRange = field => {
  const [hasMin, hasMax] = [field.min, field.max].map(Number.isFinite);
  if (hasMin && hasMax) {
    return t('summary.range', {
      min: formatNumber(field.min),
      max: formatQuantity(field.max, field),
    });
  }
  if (hasMin) {
    return t('summary.min', { min: formatQuantity(field.min, field) });
  }
  return hasMax
    ? t('summary.max', { max: formatQuantity(field.max, field) })
    : field.unit;
};

const describeSymbol = (symbol, fieldsById) => {
  const fieldId = getReferencedId(symbol);
  if (fieldId) {
    return fieldsById.has(fieldId)
      ? getFieldLabel(fieldsById.get(fieldId))
      : t('field.missing');
  }
  return symbol in OPERATOR_SIGNS ? ` ${OPERATOR_SIGNS[symbol]} ` : symbol;
};

const describeFormula = (formula, fieldsById) =>
  splitFormula(formula)
    .map(symbol => describeSymbol(symbol, fieldsById))
    .join('');

/** "Decimal, 0.2 to 0.8 mm". */
export const describeField = (field, fieldsById) =>
  [
    getTypeName(field.type),
    field.formula && describeFormula(field.formula, fieldsById),
    describeRange(field),
    field.options && t('summary.options', { count: field.options.length }),
    hasScores(field) && t('summary.scored'),
    field.maxCount > 1 && t('summary.max', { max: field.maxCount }),
    field.isCameraOnly && t('summary.cameraOnly'),
    field.offersPlaces && t('summary.places'),
    field.isPersonal && t('summary.personal'),
  ]
    .filter(Boolean)
    .reduce(formatPair);

export const getOperatorName = (operator, source) =>
  t(`operators.${operator}`, {
    context: TEMPORAL_TYPES.includes(source.type) ? 'temporal' : source.type,
  });

/** "Shown when “Doors close” is No". */
export const describeCondition = ({ match, rules }, fieldsById) => {
  if (rules.length > 1) {
    return t('condition.summaryOfRules', {
      context: match,
      total: rules.length,
    });
  }

  const [rule] = rules;
  const source = fieldsById.get(rule.fieldId);
  if (!source || !isRuleComplete(rule, source)) {
    return t('condition.summaryIncomplete');
  }
  return t('condition.summary', {
    name: getFieldLabel(source),
    operator: getOperatorName(rule.operator, source),
    value: UNARY_OPERATORS.includes(rule.operator)
      ? ''
      : formatAnswer(rule.value, source),
  }).trim();
};
