import { parseNumber } from './forms/numbers';

export const MAX_TITLE_LENGTH = 120;
export const SCORE_FIELD_ID = '$score';
export const PERIODS = [
  'today',
  'last7Days',
  'last30Days',
  'thisMonth',
  'thisYear',
  'last365Days',
];
const INTERVAL_GROUPINGS = ['day', 'week', 'month'];

const MEASURE_TYPES = ['number', 'decimal', 'rating', 'slider', 'calculated'];
const OPTION_TYPES = ['singleChoice', 'multiChoice', 'yesNo'];

const listPublicFields = (fields, types) =>
  fields.filter(field => types.includes(field.type) && !field.isPersonal);

export const listMeasureFields = fields =>
  listPublicFields(fields, MEASURE_TYPES);

export const listOptionFields = fields =>
  listPublicFields(fields, OPTION_TYPES);

export const hasScore = fields =>
  listPublicFields(fields, ['singleChoice']).some(field =>
    field.options.some(option => option.score > 0),
  );

export const listGroupings = fields => [
  ...INTERVAL_GROUPINGS,
  'author',
  ...(listPublicFields(fields, ['location']).length > 0 ? ['place'] : []),
  ...(listOptionFields(fields).length > 0 ? ['option'] : []),
];

export const isGroupedByInterval = ({ chart, groupBy }) =>
  chart !== 'number' && INTERVAL_GROUPINGS.includes(groupBy);

/** A total grows with the period, so its target is a rate when the viewer chooses the period. */
export const needsTargetRate = widget =>
  widget.metric !== 'avg' && !widget.period && !isGroupedByInterval(widget);

export const isTargetMet = ({ value, target }, targetDirection) =>
  targetDirection === 'atMost' ? value <= target : value >= target;

/** Splits `{ widget }` items into rows, in which two consecutive numbers sit side by side. */
export const groupIntoRows = items => {
  const isNumber = item => item.widget.chart === 'number';
  const rows = [];
  for (const item of items) {
    const row = rows.at(-1);
    if (row?.length === 1 && isNumber(row[0]) && isNumber(item)) {
      row.push(item);
    } else {
      rows.push([item]);
    }
  }
  return rows;
};

/** Returns `{ target, errorCode }`. An empty or invalid text has a null target. */
export const parseTarget = text => {
  try {
    return { target: text.trim() === '' ? null : parseNumber(text.trim()) };
  } catch (error) {
    return { target: null, errorCode: error.code };
  }
};

/** The editor's state. It keeps the choices that do not apply at present, in case they do again. */
export const buildWidgetInput = widget => ({
  title: widget.title ?? '',
  templateId: widget.templateId,
  metric: widget.metric ?? 'count',
  fieldId: widget.fieldId ?? null,
  chart: widget.chart ?? 'number',
  groupBy: widget.groupBy ?? 'day',
  groupFieldId: widget.groupFieldId ?? null,
  period: widget.period ?? null,
  target: String(widget.target ?? ''),
  targetDays: widget.targetDays ?? 7,
  targetDirection: widget.targetDirection ?? 'atLeast',
});

/** The API's WidgetDefinition for the editor's state. */
export const buildWidgetDefinition = input => {
  const { templateId, metric, chart, period, targetDirection } = input;
  const groupBy = chart === 'number' ? null : input.groupBy;
  const target = chart === 'pie' ? null : parseTarget(input.target).target;

  return {
    templateId,
    metric,
    fieldId: metric === 'count' ? null : input.fieldId,
    chart,
    groupBy,
    groupFieldId: groupBy === 'option' ? input.groupFieldId : null,
    period,
    target,
    targetDays:
      target !== null && needsTargetRate(input) ? input.targetDays : null,
    targetDirection,
  };
};

export const isDefinitionComplete = ({
  metric,
  fieldId,
  groupBy,
  groupFieldId,
}) =>
  (metric === 'count' || fieldId !== null) &&
  (groupBy !== 'option' || groupFieldId !== null);
