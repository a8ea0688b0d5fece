import { UNARY_OPERATORS } from '../forms/definition';
import { FIELD_RULES } from '../forms/fieldRules';
import { buildLayout } from '../forms/layout';
import { MEDIA_KINDS } from '../forms/mediaItems';

// dateTime values with different offsets cannot be compared as text.
const INCOMPARABLE_TYPES = [...MEDIA_KINDS, 'location', 'dateTime'];
export const TEMPORAL_TYPES = ['date', 'time'];

export const listOperators = ({ type }) => {
  if (INCOMPARABLE_TYPES.includes(type)) {
    return UNARY_OPERATORS;
  }
  if (type === 'yesNo') {
    return ['equals', ...UNARY_OPERATORS];
  }
  const isOrdered =
    FIELD_RULES[type].isNumeric || TEMPORAL_TYPES.includes(type);
  return [
    'equals',
    'notEquals',
    ...(isOrdered ? ['greaterThan', 'lessThan'] : []),
    ...UNARY_OPERATORS,
  ];
};

/** The earlier fields whose answer can decide whether `fieldId` is visible. */
export const listConditionSources = (fields, fieldId) => {
  const { getRepeatId } = buildLayout(fields);
  return fields
    .slice(
      0,
      fields.findIndex(field => field.id === fieldId),
    )
    .filter(field => field.type !== 'section')
    .filter(field =>
      [null, getRepeatId(fieldId)].includes(getRepeatId(field.id)),
    );
};

export const createRule = source => ({
  fieldId: source.id,
  operator: listOperators(source)[0],
  value: source.type === 'yesNo' ? true : null,
});
