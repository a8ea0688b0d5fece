import { v4 as generateUuid } from 'uuid';

const TEXT_DEFAULTS = { maxLength: null };
const RANGE_DEFAULTS = { unit: '', min: null, max: null };

/** The server's defaults per type, grouped as the editor offers the types. */
export const TYPE_DEFAULTS_BY_GROUP = {
  text: {
    text: TEXT_DEFAULTS,
    longText: TEXT_DEFAULTS,
    email: { ...TEXT_DEFAULTS, isPersonal: true },
    phone: { ...TEXT_DEFAULTS, isPersonal: true },
  },
  choices: {
    singleChoice: { options: [] },
    multiChoice: { options: [] },
    yesNo: {},
    rating: { unit: '', min: 1, max: 5 },
  },
  numbers: {
    number: RANGE_DEFAULTS,
    decimal: RANGE_DEFAULTS,
    slider: { unit: '', min: 0, max: 100, step: 1 },
    calculated: { unit: '', formula: '' },
  },
  evidence: {
    photo: { maxCount: 10, isCameraOnly: false },
    video: { maxCount: 1, isCameraOnly: false },
    signature: { maxCount: 1, isPersonal: true },
    location: { targetAccuracyMeters: 20, offersPlaces: true },
    barcode: TEXT_DEFAULTS,
    file: { maxCount: 5 },
  },
  temporal: { date: {}, time: {}, dateTime: {} },
  layout: { section: { isRepeating: false } },
};

export const TYPE_DEFAULTS = Object.assign(
  {},
  ...Object.values(TYPE_DEFAULTS_BY_GROUP),
);

// Every answer is stored under its field's id, so only the last, fully random group is used.
export const generateElementId = () => `f${generateUuid().split('-').at(-1)}`;

export const createField = (type, attributes) => ({
  id: generateElementId(),
  type,
  label: '',
  hint: '',
  required: false,
  isPersonal: false,
  order: 0,
  visibilityCondition: null,
  ...TYPE_DEFAULTS[type],
  ...attributes,
});

export const createOption = (label = '', score = null) => ({
  id: generateElementId(),
  label,
  score,
});

export const removeScores = options =>
  options.map(option => ({ ...option, score: null }));

export const restoreScores = (options, previousOptions) => {
  const scoresById = new Map(
    previousOptions.map(({ id, score }) => [id, score]),
  );
  return options.map(option => ({
    ...option,
    score: scoresById.get(option.id) ?? null,
  }));
};

/** Keeps the settings that mean the same for `type`. A personal field stays personal. */
export const convertField = (field, type) => {
  const { id, label, hint, required, visibilityCondition } = field;
  const converted = createField(type, { id, label, hint, visibilityCondition });
  const hasRange = [field.type, type].every(
    name => TYPE_DEFAULTS[name] === RANGE_DEFAULTS,
  );

  return {
    ...converted,
    required: required && type !== 'calculated',
    isPersonal: field.isPersonal || converted.isPersonal,
    ...(hasRange && { unit: field.unit, min: field.min, max: field.max }),
    ...('maxLength' in converted && { maxLength: field.maxLength ?? null }),
    ...(field.options &&
      converted.options && { options: removeScores(field.options) }),
  };
};
