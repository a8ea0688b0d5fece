import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { findDefinitionErrors } from './definition';
import { evaluateForm } from './evaluation';
import { buildLayout, listAnswers } from './layout';
import { calculateScore, findTitle } from './summary';

// The server's tests run the same cases.
const CASES_DIRECTORY = path.resolve('form-cases');

const loadCases = prefix =>
  readdirSync(CASES_DIRECTORY)
    .filter(name => name.startsWith(prefix))
    .flatMap(name =>
      JSON.parse(readFileSync(path.join(CASES_DIRECTORY, name))),
    );

test.each(loadCases('evaluation'))(
  '$name',
  ({ fields, values, expectedValues, expectedErrors }) => {
    const evaluation = evaluateForm(buildLayout(fields), values);

    expect([evaluation.values, evaluation.errors]).toEqual([
      expectedValues,
      expectedErrors,
    ]);
  },
);

test.each(loadCases('summary'))(
  'score: $name',
  ({ fields, values, expectedScore }) => {
    const answers = listAnswers(buildLayout(fields), values);

    expect(calculateScore(answers)).toBe(expectedScore);
  },
);

test.each(loadCases('summary'))(
  'title: $name',
  ({ fields, values, expectedTitle }) => {
    const answers = listAnswers(buildLayout(fields), values);

    expect(findTitle(answers)).toBe(expectedTitle);
  },
);

test.each(loadCases('definition'))('$name', ({ fields, expectedErrors }) => {
  expect(findDefinitionErrors(fields)).toEqual(expectedErrors);
});

test('accepts 500 emoji under the default maxLength', () => {
  const layout = buildLayout([{ id: 'notes', type: 'text' }]);

  const { errors } = evaluateForm(layout, { notes: '😀'.repeat(500) });

  expect(errors).toEqual({});
});
