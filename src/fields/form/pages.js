/**
 * A page is one visible section. Its list items have a `kind`: question, rowHeader or addRow.
 * A question's key contains its row's id and index, so inputs remount when their path changes.
 */
const buildQuestionItem = ({ field, path, rowId }) => ({
  kind: 'question',
  id: `${rowId}/${path}`,
  field,
  path,
});

const buildRepeatItems = (section, questions, rows) => [
  ...rows.flatMap(({ rowId }, rowIndex) => [
    { kind: 'rowHeader', id: rowId, rowIndex },
    ...questions
      .filter(question => question.rowIndex === rowIndex)
      .map(buildQuestionItem),
  ]),
  {
    kind: 'addRow',
    id: 'addRow',
    path: section.repeatId,
    rowCount: rows.length,
  },
];

export const buildPages = (layout, evaluation) =>
  layout.sections
    .map((section, sectionIndex) => {
      const questions = evaluation.questions.filter(
        question => question.section === section,
      );
      const items = section.repeatId
        ? buildRepeatItems(
            section,
            questions,
            evaluation.values[section.repeatId] ?? [],
          )
        : questions.map(buildQuestionItem);
      return { section, sectionIndex, items };
    })
    .filter(
      ({ section, items }) =>
        items.length > 0 && !evaluation.hiddenPaths.has(section.header?.id),
    );

/** Changes exactly when buildPages would return different pages. */
export const getStructureKey = evaluation =>
  [
    ...evaluation.questions.map(({ rowId, path }) => `${rowId}/${path}`),
    '|',
    ...evaluation.hiddenPaths,
  ].join();

export const listInvalidPaths = (page, errors) =>
  page.items.map(item => item.path).filter(path => errors[path]);
