import { listAnswers } from './layout';

// Keyed by row id, so that removing a row does not report the following rows as changed.
const indexAnswers = (layout, values) =>
  new Map(
    listAnswers(layout, values).map(answer => [
      `${answer.rowId}/${answer.field.id}`,
      answer,
    ]),
  );

/** The answers that differ, as `{ key, field, before, after }`. A missing answer is undefined. */
export const listAnswerChanges = (layout, previousValues, values) => {
  const previousAnswers = indexAnswers(layout, previousValues);
  const answers = indexAnswers(layout, values);

  return [...new Map([...answers, ...previousAnswers])]
    .map(([key, { field }]) => ({
      key,
      field,
      before: previousAnswers.get(key)?.value,
      after: answers.get(key)?.value,
    }))
    .filter(
      ({ before, after }) => JSON.stringify(before) !== JSON.stringify(after),
    );
};
