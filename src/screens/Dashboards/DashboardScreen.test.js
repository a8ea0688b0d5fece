import { fireEvent, screen } from '@testing-library/react-native';
import { throwNetworkError } from '../../../dev/fakeApi';
import { buildWidget } from '../../../dev/fakeApi/routes/dashboards';
import { buildField } from '../../../dev/testing/builders';
import {
  enterText,
  pressElement,
  renderApp,
  settleApp,
} from '../../../dev/testing/renderApp';
import TestPhone from '../../../dev/testing/TestPhone';

const FIELDS = [
  buildField('share', 'number', { label: 'Share of shelf' }),
  buildField('age', 'number', { label: 'Age', isPersonal: true }),
];

const openDashboard = async ({
  widgets = [],
  rights = ['viewDashboards', 'viewAll'],
} = {}) => {
  const phone = await TestPhone.createSignedIn({
    user: { rights },
    template: { fields: FIELDS },
  });
  phone.api.data.widgets = widgets;
  await renderApp(phone);
  await pressElement('Dashboards');
  return phone;
};

test('offers no editing without viewAll', async () => {
  await openDashboard({ rights: ['viewDashboards'] });

  expect(screen.getByText('No widgets yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a widget' })).toBeNull();
});

test.each([
  ['atLeast', 40, 'Target met'],
  ['atMost', 40, 'Within limit'],
  ['atMost', 41, 'Over limit'],
])(
  'describes a target of %s 40 with a value of %d as "%s"',
  async (targetDirection, value, expectedText) => {
    await openDashboard({
      widgets: [
        buildWidget({ target: 40, targetDirection, values: { value } }),
      ],
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test.each(['bar', 'line', 'pie'])(
  'draws a %s chart with a text alternative',
  async chart => {
    const points = [
      { key: 'ana', kind: 'category', label: 'Ana', value: 3 },
      { key: 'tom', kind: 'category', label: 'Tom', value: 1 },
    ];
    await openDashboard({
      widgets: [buildWidget({ chart, groupBy: 'author', values: { points } })],
    });
    const surface = screen.getByLabelText(
      /chart of Store visits.*Ana: 3.*Tom: 1/,
    );

    fireEvent(surface, 'layout', { nativeEvent: { layout: { width: 320 } } });

    expect(surface).not.toBeEmptyElement();
  },
);

test('keeps the values and says so when a refresh fails', async () => {
  const phone = await openDashboard({
    widgets: [buildWidget({ values: { value: 170 } })],
  });
  phone.api.interceptRequests('GET /dashboards', throwNetworkError);

  await settleApp(60000);

  expect(screen.getByText('170')).toBeOnTheScreen();
  expect(screen.getByText(/couldn’t update these figures/)).toBeOnTheScreen();
});

test('stops refreshing after the screen is closed', async () => {
  const phone = await openDashboard();
  await pressElement('Back');

  await settleApp(60000);

  expect(phone.api.countRequests('GET /dashboards')).toBe(1);
});

test('does not offer a personal question in the editor', async () => {
  await openDashboard();
  await pressElement('Add a widget');
  await pressElement('Total', 'radio');

  await pressElement(/^Total of/);

  expect(screen.getByText('Share of shelf')).toBeOnTheScreen();
  expect(screen.queryByText('Age')).toBeNull();
});

test('does not save a widget whose target is not a number', async () => {
  const phone = await openDashboard();
  await pressElement('Add a widget');
  await enterText('Target', 'many');

  await pressElement('Add to dashboard');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a number/);
  expect(phone.api.data.widgets).toEqual([]);
});

test('saves a count after a total without a question was refused', async () => {
  const phone = await openDashboard();
  await pressElement('Add a widget');
  await pressElement('Total', 'radio');
  await pressElement('Add to dashboard');
  await pressElement('Count', 'radio');

  await pressElement('Add to dashboard');

  expect(phone.api.data.widgets).toMatchObject([
    { title: 'Store visit records', metric: 'count' },
  ]);
});
