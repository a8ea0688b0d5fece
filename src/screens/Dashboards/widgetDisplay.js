import { MAX_TITLE_LENGTH, SCORE_FIELD_ID } from '../../domain/widgets';
import i18next from '../../i18n';
import { formatFigure, formatPreciseNumber } from '../../i18n/chartFormat';
import {
  formatDayAndMonth,
  formatDayRange,
  formatMonth,
  formatShortMonth,
  formatWeekday,
  formatWeekdayAndDay,
} from '../../i18n/formatDays';

export const CHART_ICONS = {
  number: 'numeric',
  bar: 'chart-bar',
  line: 'chart-line',
  pie: 'chart-donut',
};

const DAYS_PER_WEEK = 7;

const getUnitSuffix = unit => (['', '%'].includes(unit) ? unit : ` ${unit}`);

export const formatValue = (value, unit) =>
  value === null
    ? i18next.t('dashboards.noAnswers')
    : formatPreciseNumber(value) + getUnitSuffix(unit);

export const formatTarget = ({ targetDirection }, { target, unit }) =>
  i18next.t(`dashboards.targets.${targetDirection}.label`, {
    target: formatFigure(target) + getUnitSuffix(unit),
  });

const buildLabels = (point, { groupBy, pointCount }) => {
  if (point.kind !== 'interval') {
    const label = point.label ?? i18next.t(`dashboards.points.${point.kind}`);
    return { label, axisLabel: label };
  }
  if (groupBy === 'month') {
    return {
      label: formatMonth(point.from),
      axisLabel: formatShortMonth(point.from),
    };
  }
  if (groupBy === 'week') {
    return {
      label: formatDayRange(point, formatDayAndMonth),
      axisLabel: formatDayAndMonth(point.from),
    };
  }
  const formatAxisDay =
    pointCount <= DAYS_PER_WEEK ? formatWeekday : formatDayAndMonth;
  return {
    label: formatWeekdayAndDay(point.from),
    axisLabel: formatAxisDay(point.from),
  };
};

/** @returns {import('../../components/charts/chartPoints').ChartPoint[]} */
export const buildChartPoints = ({ groupBy }, { points, unit }) =>
  points.map(point => ({
    ...point,
    ...buildLabels(point, { groupBy, pointCount: points.length }),
    isRemainder: point.kind === 'other',
    valueText: formatValue(point.value, unit),
  }));

/** The title of a widget whose author types none. `version` is its template's latest. */
export const suggestTitle = (
  { metric, fieldId, groupBy, groupFieldId },
  version,
) => {
  const findLabel = id =>
    id === SCORE_FIELD_ID
      ? i18next.t('dashboards.editor.score')
      : version.fields.find(field => field.id === id)?.label;

  const subject = i18next.t(`dashboards.titles.${metric}`, {
    template: version.name,
    field: findLabel(fieldId) ?? version.name,
  });
  const groupField = findLabel(groupFieldId);
  const hasGrouping = groupBy === 'option' ? groupField : groupBy;
  const title = hasGrouping
    ? i18next.t(`dashboards.titles.${groupBy}`, { subject, groupField })
    : subject;

  return Array.from(title).slice(0, MAX_TITLE_LENGTH).join('');
};
