import moment from 'moment';
import { addToDay, getDay } from '../days';
import { sanitizeText } from '../text';
import { movePeriod } from './schedule';

export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 4000;
export const FREQUENCIES = ['never', 'daily', 'weekly', 'monthly'];

const MAX_ASSIGNEE_COUNT = 100;
const MAX_DURATION_HOURS = 31 * 24;
const DEFAULT_START_HOUR = 9;
const CONTENT_ATTRIBUTES = [
  'title',
  'notes',
  'assigneeIds',
  'templateId',
  'placeId',
];

const pickAttributes = (source, names) =>
  Object.fromEntries(names.map(name => [name, source[name]]));

/** The planner form's values for an existing task. */
export const buildTaskValues = task => ({
  ...pickAttributes(task, CONTENT_ATTRIBUTES),
  ...movePeriod(task, task.start),
  frequency: 'never',
  weekdays: [],
  until: null,
});

/** A copy of a task in the past moves to the next day on which its time is still ahead. */
export const buildDuplicateValues = (task, now) => {
  const dayCount = Math.max(
    0,
    Math.ceil(moment(now).diff(task.start, 'days', true)),
  );
  return buildTaskValues({
    ...task,
    ...movePeriod(task, moment(task.start).add(dayCount, 'days')),
  });
};

const getInitialStart = ({ day, startMinute }, now) => {
  if (startMinute !== undefined) {
    return moment(day).minutes(startMinute);
  }
  return day && day !== getDay(now)
    ? moment(day).hours(DEFAULT_START_HOUR)
    : moment(now).add(1, 'hour').startOf('hour');
};

export const buildNewValues = ({ assigneeIds = [], ...slot }, now) => {
  const start = getInitialStart(slot, now);
  return buildTaskValues({
    title: '',
    notes: '',
    assigneeIds,
    templateId: null,
    placeId: null,
    start,
    end: moment(start).add(1, 'hour'),
  });
};

/** The values that choosing `frequency` sets, including defaults for its empty inputs. */
export const buildFrequencyValues = (
  { start, weekdays, until },
  frequency,
) => ({
  frequency,
  weekdays: weekdays.length > 0 ? weekdays : [moment(start).isoWeekday()],
  until: until ?? addToDay(start, frequency === 'monthly' ? 6 : 1, 'month'),
});

/** The values that choosing `templateId` sets. The title follows the template's name until one is typed. */
export const buildTemplateValues = (values, templateId, templates) => {
  const findName = id => templates.find(template => template.id === id)?.name;
  const isTitleTyped = !['', findName(values.templateId)].includes(
    values.title,
  );

  return isTitleTyped || !templateId
    ? { templateId }
    : { templateId, title: findName(templateId) };
};

// Each rule is [input name, error code, predicate that is true for invalid values].
const RULES = [
  ['title', 'title_required', ({ title }) => !sanitizeText(title)],
  [
    'assigneeIds',
    'assignee_required',
    ({ assigneeIds }) => assigneeIds.length === 0,
  ],
  [
    'assigneeIds',
    'too_many_assignees',
    ({ assigneeIds }) => assigneeIds.length > MAX_ASSIGNEE_COUNT,
  ],
  ['end', 'task_ends_before_start', ({ start, end }) => end <= start],
  [
    'end',
    'task_too_long',
    ({ start, end }) =>
      moment(end).diff(start, 'hours', true) > MAX_DURATION_HOURS,
  ],
  [
    'weekdays',
    'weekday_required',
    ({ frequency, weekdays }) =>
      frequency === 'weekly' && weekdays.length === 0,
  ],
  [
    'until',
    'no_occurrences',
    ({ frequency, start, until }) =>
      frequency !== 'never' && until < getDay(start),
  ],
];

/** Returns error codes by input name. */
export const validateTaskValues = values =>
  Object.fromEntries(
    RULES.filter(([, , isInvalid]) => isInvalid(values)).map(([name, code]) => [
      name,
      code,
    ]),
  );

export const buildSchedule = ({
  assigneeIds,
  start,
  end,
  frequency,
  weekdays,
  until,
}) => ({
  assigneeIds,
  start,
  end,
  recurrence:
    frequency === 'never'
      ? null
      : {
          frequency,
          weekdays: frequency === 'weekly' ? weekdays : [],
          until,
          timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        },
});

export const buildCreationBody = values => ({
  ...pickAttributes(values, CONTENT_ATTRIBUTES),
  ...buildSchedule(values),
});

/** Only changed attributes are sent, so that a concurrent edit of the others is kept. */
export const getTaskChanges = (initialValues, values) => {
  const isChanged = name =>
    JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]);
  const periodAttributes =
    isChanged('start') || isChanged('end') ? ['start', 'end'] : [];
  return pickAttributes(values, [
    ...CONTENT_ATTRIBUTES.filter(isChanged),
    ...periodAttributes,
  ]);
};
