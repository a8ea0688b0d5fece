import { buildField } from '../../../dev/testing/builders';
import { createEvaluator } from './evaluation';
import { FIELD_RULES } from './fieldRules';
import { buildLayout } from './layout';

const LAYOUT = buildLayout([
  buildField('price', 'number'),
  buildField('total', 'calculated', { formula: '{price} * {quantity}' }),
  buildField('parts', 'section', { isRepeating: true }),
  buildField('quantity', 'number'),
]);

const buildValues = (price, quantities) => ({
  price,
  parts: quantities.map(quantity => ({
    rowId: `row${quantity}`,
    values: { quantity },
  })),
});

let evaluateValues;

beforeEach(() => {
  evaluateValues = createEvaluator(LAYOUT);
  evaluateValues(buildValues('2', ['3', '4']));
});

test.each([
  ['an operand changes', buildValues('5', ['3', '4']), 35],
  ['an operand becomes invalid', buildValues('x', ['3', '4']), undefined],
  ['a row is removed', buildValues('2', ['4']), 8],
])('recomputes a cached formula when %s', (_, rawValues, expectedTotal) => {
  const { values } = evaluateValues(rawValues);

  expect(values.total).toBe(expectedTotal);
});

test('parses only the answer that differs from the cached one', () => {
  const parseValue = jest.spyOn(FIELD_RULES.number, 'parseValue');

  evaluateValues(buildValues('5', ['3', '4']));

  expect(parseValue.mock.calls.map(([rawValue]) => rawValue)).toEqual(['5']);
});
