import { getReferencedIds } from './formulas';

export const buildRowPrefix = (sectionId, rowIndex) =>
  `${sectionId}.${rowIndex}.values.`;

/** `header` is null for the fields before the first section field. */
const createSection = header => ({
  header,
  repeatId: header?.isRepeating ? header.id : null,
  fields: [],
});

const groupIntoSections = fields => {
  const sections = [];
  for (const field of fields) {
    if (field.type === 'section') {
      sections.push(createSection(field));
      continue;
    }
    if (sections.length === 0) {
      sections.push(createSection(null));
    }
    sections.at(-1).fields.push(field);
  }
  return sections;
};

/** The ids of the fields that decide a field's visibility or value. */
const getDependencyIds = (
  field,
  { sectionsByFieldId, operandIdsByFieldId },
) => {
  const header = sectionsByFieldId.get(field.id)?.header;
  return [
    ...(field.visibilityCondition?.rules.map(rule => rule.fieldId) ?? []),
    ...(operandIdsByFieldId.get(field.id) ?? []),
    ...(header ? [header.id] : []),
  ];
};

/** Depth-first topological sort. */
const sortByDependencies = indexes => {
  const { fieldsById } = indexes;
  const sortedFields = new Set();
  const cycleIds = new Set();
  const ancestorIds = [];

  const visitField = field => {
    if (!field || sortedFields.has(field)) {
      return;
    }
    if (ancestorIds.includes(field.id)) {
      ancestorIds
        .slice(ancestorIds.indexOf(field.id))
        .forEach(id => cycleIds.add(id));
      return;
    }
    ancestorIds.push(field.id);
    for (const id of getDependencyIds(field, indexes)) {
      visitField(fieldsById.get(id));
    }
    ancestorIds.pop();
    sortedFields.add(field);
  };

  fieldsById.forEach(visitField);
  return { evaluationOrder: [...sortedFields], cycleIds };
};

/** Derives the structure of a template's flat field list. */
export const buildLayout = (fields, consentNotice = '') => {
  const sections = groupIntoSections(fields);
  const fieldsById = new Map(fields.map(field => [field.id, field]));
  const sectionsByFieldId = new Map(
    sections.flatMap(section =>
      section.fields.map(field => [field.id, section]),
    ),
  );
  const operandIdsByFieldId = new Map(
    fields
      .filter(field => field.type === 'calculated')
      .map(field => [field.id, getReferencedIds(field.formula)]),
  );
  const indexes = { fieldsById, sectionsByFieldId, operandIdsByFieldId };

  return {
    consentNotice,
    sections,
    ...indexes,
    getRepeatId: fieldId => sectionsByFieldId.get(fieldId)?.repeatId ?? null,
    ...sortByDependencies(indexes),
  };
};

/** A section that does not repeat is one row. */
const listRows = ({ repeatId }, values) =>
  repeatId
    ? (values[repeatId] ?? []).map((row, rowIndex) => ({
        rowId: row.rowId,
        values: row.values,
        rowIndex,
        pathPrefix: buildRowPrefix(repeatId, rowIndex),
      }))
    : [{ rowId: null, values, rowIndex: 0, pathPrefix: '' }];

/** Visits every field in form order, once per row in a repeating section, answered or not. */
export const listQuestions = (layout, values) => {
  const questions = [];
  for (const section of layout.sections) {
    for (const row of listRows(section, values)) {
      for (const field of section.fields) {
        questions.push({
          field,
          section,
          rowId: row.rowId,
          rowIndex: row.rowIndex,
          path: row.pathPrefix + field.id,
          value: row.values[field.id],
        });
      }
    }
  }
  return questions;
};

export const isAnswered = question =>
  question.value !== undefined && question.value !== null;

export const listAnswers = (layout, values) =>
  listQuestions(layout, values).filter(isAnswered);
