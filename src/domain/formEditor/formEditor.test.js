import { buildField } from '../../../dev/testing/builders';
import { FIELD_RULES } from '../forms/fieldRules';
import { hasSameContent, listContentChanges } from './content';
import { createField } from './fieldDefaults';
import {
  changeFieldType,
  copyFields,
  getFieldBlock,
  listFieldRanges,
} from './fieldList';
import { mergeContent } from './merging';
import { parsePastedOptions } from './pastedOptions';
import { findFieldProblems } from './problems';

const [A, B, C, D] = ['a', 'b', 'c', 'd'].map(id => buildField(id, 'number'));

const buildContent = (fields, settings) => ({
  name: 'Audit',
  consentNotice: '',
  allowedGroupIds: [],
  retentionDays: null,
  fields,
  ...settings,
});

const buildCondition = (fieldId, value) => ({
  match: 'all',
  rules: [{ fieldId, operator: 'equals', value }],
});

test.each(Object.keys(FIELD_RULES))(
  'creates a %s field with the server’s defaults',
  type => {
    expect(createField(type, { id: 'a', label: 'a' })).toEqual(
      buildField('a', type),
    );
  },
);

describe('content changes', () => {
  test('ignores the order attribute', () => {
    expect(
      hasSameContent(buildContent([A]), buildContent([{ ...A, order: 7 }])),
    ).toBe(true);
  });

  test.each([
    ['an insertion', buildContent([C, A, B]), ['added']],
    ['a removal', buildContent([B]), ['removed']],
    ['a swap', buildContent([B, A]), ['reordered']],
    ['a limit of 0', buildContent([{ ...A, min: 0 }, B]), ['changed']],
    [
      'a group',
      buildContent([A, B], { allowedGroupIds: ['g'] }),
      ['allowedGroupIds'],
    ],
  ])('lists only %s', (_name, content, expectedKinds) => {
    const changes = listContentChanges(buildContent([A, B]), content);

    expect(changes.map(change => change.kind)).toEqual(expectedKinds);
  });
});

describe('merging', () => {
  const mergeFields = (local, remote) =>
    mergeContent({
      base: buildContent([A, B, C]),
      local: buildContent(local),
      remote: buildContent(remote),
    });

  test('inserts a field whose predecessor the other side removed', () => {
    expect(mergeFields([A, B, D, C], [A, C]).fields).toEqual([A, D, C]);
  });

  test('keeps a local order and a remote edit', () => {
    const edited = { ...A, label: 'Edited' };

    expect(mergeFields([C, B, A], [edited, B, C]).fields).toEqual([
      C,
      B,
      edited,
    ]);
  });

  test('refuses an edit of a field that the other side removed', () => {
    expect(mergeFields([{ ...A, max: 1 }, B, C], [B, C])).toBeNull();
  });
});

describe('field list', () => {
  test('splits a section that exceeds maxLength into ranges', () => {
    const header = buildField('parts', 'section');

    expect(listFieldRanges([A, header, B, C, D], 2)).toEqual([
      { header: null, startIndex: 0, endIndex: 1 },
      { header, startIndex: 2, endIndex: 4 },
      { header, startIndex: 4, endIndex: 5 },
    ]);
  });

  test('points a copied section’s formula and condition at the copies', () => {
    const total = buildField('total', 'calculated', {
      formula: '{a}*{b}',
      visibilityCondition: buildCondition('b', 1),
    });
    const fields = [
      A,
      buildField('parts', 'section'),
      B,
      total,
      buildField('end', 'section'),
    ];

    const [, copiedNumber, copiedTotal] = copyFields(
      getFieldBlock(fields, 'parts'),
    );

    expect(copiedNumber.id).not.toBe('b');
    expect(copiedTotal).toMatchObject({
      formula: `{a}*{${copiedNumber.id}}`,
      visibilityCondition: buildCondition(copiedNumber.id, 1),
    });
  });

  test('keeps a field personal when its type changes', () => {
    const [field] = changeFieldType([buildField('a', 'email')], 'a', 'text');

    expect(field).toMatchObject({ type: 'text', isPersonal: true });
  });

  test('reports a rule whose source changed to an incomparable type', () => {
    const fields = [
      buildField('a', 'text'),
      { ...B, visibilityCondition: buildCondition('a', 'open') },
    ];

    expect(findFieldProblems(changeFieldType(fields, 'a', 'date'))).toEqual({
      b: 'condition_value_missing',
    });
  });
});

test.each([
  ['slider', { step: '1x' }],
  ['slider', { min: '' }],
  ['text', { maxLength: '0' }],
  ['singleChoice', { options: [{ id: 'o', label: 'Yes', score: '-1' }] }],
])('reports a %s field with %j', (type, attributes) => {
  expect(findFieldProblems([buildField('a', type, attributes)])).toEqual({
    a: 'invalid_setting',
  });
});

test.each([
  [
    'Red\r\n\r\n Green \nred\nBLUE',
    false,
    [
      ['Red', null],
      ['Green', null],
    ],
  ],
  [
    '• Smith, John\n- -5 °C',
    false,
    [
      ['Smith, John', null],
      ['-5 °C', null],
    ],
  ],
  [
    'Good\t1,5\nPoor\t0\nN/A\t',
    true,
    [
      ['Good', 1.5],
      ['Poor', 0],
      ['N/A', null],
    ],
  ],
  ['Aisle\t12', false, [['Aisle 12', null]]],
])(
  'parses the pasted options %j with isScored=%s',
  (text, isScored, expectedOptions) => {
    const options = parsePastedOptions(text, {
      existingOptions: [{ label: 'Blue' }],
      isScored,
    });

    expect(options.map(({ label, score }) => [label, score])).toEqual(
      expectedOptions,
    );
  },
);
