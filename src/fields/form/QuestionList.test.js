import { buildField } from '../../../dev/testing/builders';
import { openForm } from '../../../dev/testing/openForm';
import { enterText, settleApp } from '../../../dev/testing/renderApp';
import * as Header from '../../components/screen/Header';
import { FIELD_TYPES } from '../registry';
import * as FormActionBar from './FormActionBar';

const FIELDS = Array.from({ length: 125 }, (_, index) => [
  buildField(`amount${index}`, 'number'),
  buildField(`total${index}`, 'calculated', {
    formula: `{amount${index}} * 2`,
  }),
  buildField(`reason${index}`, 'text', {
    visibilityCondition: {
      match: 'all',
      rules: [{ fieldId: `amount${index}`, operator: 'greaterThan', value: 9 }],
    },
  }),
  buildField(`note${index}`, 'text'),
]).flat();

const renderedPaths = new Set();

beforeAll(() => {
  for (const type of ['number', 'calculated', 'text']) {
    const { Input } = FIELD_TYPES[type];
    jest.spyOn(FIELD_TYPES[type], 'Input').mockImplementation(props => {
      renderedPaths.add(props.path);
      return Input(props);
    });
  }
});

test.each([
  ['1', ['amount0', 'total0']],
  ['10', ['amount0', 'total0', 'reason0']],
])(
  'typing %s in a 500-field form renders only %j',
  async (text, expectedPaths) => {
    await openForm(FIELDS);
    renderedPaths.clear();

    await enterText('amount0', text);
    await settleApp();

    expect(renderedPaths).toEqual(new Set(expectedPaths));
  },
);

test.each([
  ['header', Header],
  ['action bar', FormActionBar],
])('showing a question does not re-render the %s', async (_, module) => {
  const Component = jest.spyOn(module, 'default');
  await openForm(FIELDS);
  await enterText('amount0', '1');
  const renderCount = Component.mock.calls.length;

  await enterText('amount0', '10');
  await settleApp();

  expect(renderCount).toBeGreaterThan(0);
  expect(Component).toHaveBeenCalledTimes(renderCount);
});
