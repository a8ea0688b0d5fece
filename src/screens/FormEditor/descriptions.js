import { TEMPORAL_TYPES } from '../../domain/formEditor/conditionRules';
import {
  getReferencedId,
  OPERATOR_SIGNS,
  splitFormula,
} from '../../domain/formEditor/formulaSymbols';
import { isRuleComplete, UNARY_OPERATORS } from '../../domain/forms/definition';
import { hasScores } from '../../domain/forms/fieldRules/choice';
import formatQuantity from '../../fields/common/formatQuantity';
import { formatAnswer } from '../../fields/registry';
import i18next from '../../i18n';
import { formatNumber, formatPair } from '../../i18n/format';

const DAYS_PER_YEAR = 365;

const { t } = i18next;

export const getFieldLabel = field =>
  field.label.trim() ||
  t(
    field.type === 'section'
      ? 'formEditor.field.untitledSection'
      : 'formEditor.field.untitled',
  );

/** `header` is null for the fields before the first section. */
export const getSectionLabel = header =>
  header ? getFieldLabel(header) : t('formFill.firstSection');

export const getTypeName = type => t(`formEditor.types.${type}`);

export const getProblemMessage = code =>
  t(`formEditor.problems.${code}`, {
    defaultValue: t('formEditor.problems.unknown'),
  });

export const formatCopyName = (name, maxLength) =>
  t('formEditor.copyName', { name }).slice(0, maxLength);

export const formatPeriod = days =>
  days % DAYS_PER_YEAR === 0
    ? t('formEditor.settings.retentionYears', { count: days / DAYS_PER_YEAR })
    : t('formEditor.settings.retentionDays', { count: days });

export const formatRetention = days =>
  days === null
    ? t('formEditor.settings.retentionNever')
    : t('formEditor.settings.retentionAfter', { period: formatPeriod(days) });

const describeRange = field => {
  const [hasMin, hasMax] = [field.min, field.max].map(Number.isFinite);
  if (hasMin && hasMax) {
    return t('formEditor.summary.range', {
      min: formatNumber(field.min),
      max: formatQuantity(field.max, field),
    });
  }
  if (hasMin) {
    return t('formEditor.summary.min', {
      min: formatQuantity(field.min, field),
    });
  }
  return hasMax
    ? t('formEditor.summary.max', { max: formatQuantity(field.max, field) })
    : field.unit;
};

const describeSymbol = (symbol, fieldsById) => {
  const fieldId = getReferencedId(symbol);
  if (fieldId) {
    return fieldsById.has(fieldId)
      ? getFieldLabel(fieldsById.get(fieldId))
      : t('formEditor.field.missing');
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
    field.options &&
      t('formEditor.summary.options', { count: field.options.length }),
    hasScores(field) && t('formEditor.summary.scored'),
    field.maxCount > 1 && t('formEditor.summary.max', { max: field.maxCount }),
    field.isCameraOnly && t('formEditor.summary.cameraOnly'),
    field.offersPlaces && t('formEditor.summary.places'),
    field.isPersonal && t('formEditor.summary.personal'),
  ]
    .filter(Boolean)
    .reduce(formatPair);

export const getOperatorName = (operator, source) =>
  t(`formEditor.operators.${operator}`, {
    context: TEMPORAL_TYPES.includes(source.type) ? 'temporal' : source.type,
  });

/** "Shown when “Doors close” is No". */
export const describeCondition = ({ match, rules }, fieldsById) => {
  if (rules.length > 1) {
    return t('formEditor.condition.summaryOfRules', {
      context: match,
      total: rules.length,
    });
  }

  const [rule] = rules;
  const source = fieldsById.get(rule.fieldId);
  if (!source || !isRuleComplete(rule, source)) {
    return t('formEditor.condition.summaryIncomplete');
  }
  return t('formEditor.condition.summary', {
    name: getFieldLabel(source),
    operator: getOperatorName(rule.operator, source),
    value: UNARY_OPERATORS.includes(rule.operator)
      ? ''
      : formatAnswer(rule.value, source),
  }).trim();
};
