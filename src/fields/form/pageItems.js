import { weakMapMemoize } from '@reduxjs/toolkit';
import { CONSENT_PATH } from '../../domain/forms/consent';

const CONSENT_ITEM = { kind: 'consent', id: CONSENT_PATH, path: CONSENT_PATH };

// Items are memoised for the lifetime of their page, so that an unchanged one keeps its identity.
const getQuestionItem = weakMapMemoize((_page, field, path, rowId) => ({
  kind: 'question',
  // Contains the row's id and index, so inputs remount when their path changes.
  id: `${rowId}/${path}`,
  field,
  path,
}));

const getRowHeaderItem = weakMapMemoize((_page, rowId, rowIndex) => ({
  kind: 'rowHeader',
  id: rowId,
  rowIndex,
}));

const getAddRowItem = weakMapMemoize((page, rowCount) => ({
  kind: 'addRow',
  id: 'addRow',
  path: page.section.repeatId,
  rowCount,
}));

export const listPageQuestions = (page, evaluation) =>
  evaluation.questions.filter(({ section }) => section === page.section);

const listQuestionItems = (page, questions) =>
  questions.map(({ field, path, rowId }) =>
    getQuestionItem(page, field, path, rowId),
  );

const listRepeatItems = (page, questions, rows = []) => {
  const questionsByRow = rows.map(() => []);
  for (const question of questions) {
    questionsByRow[question.rowIndex].push(question);
  }

  return [
    ...rows.flatMap(({ rowId }, rowIndex) => [
      getRowHeaderItem(page, rowId, rowIndex),
      ...listQuestionItems(page, questionsByRow[rowIndex]),
    ]),
    getAddRowItem(page, rows.length),
  ];
};

/** The consent notice precedes the first personal question of a page. */
const insertConsentItem = items => {
  const index = items.findIndex(item => item.field?.isPersonal);
  return index < 0
    ? items
    : [...items.slice(0, index), CONSENT_ITEM, ...items.slice(index)];
};

/** Each item has a `kind`: question, consent, rowHeader or addRow. */
export const listPageItems = (page, evaluation) => {
  const { repeatId } = page.section;
  const questions = listPageQuestions(page, evaluation);
  const items = repeatId
    ? listRepeatItems(page, questions, evaluation.values[repeatId])
    : listQuestionItems(page, questions);
  return page.hasConsentNotice ? insertConsentItem(items) : items;
};
