import { CONSENT_PATH } from '../../domain/forms/consent';
import { isAnswered } from '../../domain/forms/layout';
import { countAnswers } from '../../domain/forms/summary';

/**
 * A page is one visible section. Its list items have a `kind`: question, consent, rowHeader or addRow.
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

/** The consent notice precedes the first personal question of a page. */
const insertConsentItem = items => {
  const index = items.findIndex(item => item.field?.isPersonal);
  const consentItem = { kind: 'consent', id: CONSENT_PATH, path: CONSENT_PATH };
  return index < 0
    ? items
    : [...items.slice(0, index), consentItem, ...items.slice(index)];
};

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
      return {
        section,
        sectionIndex,
        items: layout.consentNotice ? insertConsentItem(items) : items,
      };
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

export const listPageQuestions = (page, evaluation) =>
  evaluation.questions.filter(({ section }) => section === page.section);

export const isPageStarted = (page, evaluation) =>
  countAnswers(listPageQuestions(page, evaluation)).answeredCount > 0;

/** The path of a started page's first invalid answer, else of its first unanswered question. */
export const findResumePath = (page, evaluation) => {
  if (!isPageStarted(page, evaluation)) {
    return undefined;
  }
  return (
    listInvalidPaths(page, evaluation.errors)[0] ??
    listPageQuestions(page, evaluation).find(
      question => question.field.type !== 'calculated' && !isAnswered(question),
    )?.path
  );
};

export const listInvalidPaths = (page, errors) =>
  page.items.map(item => item.path).filter(path => errors[path]);
