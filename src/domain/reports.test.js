import {
  buildEditableColumns,
  buildLayoutColumns,
  getInitialRange,
  getPeriodRange,
  setRangeEnd,
} from './reports';

test.each([
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['thisWeek', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisYear', '2027-06-15', '2027-01-01', '2027-12-31'],
])('resolves %s on %s', (period, today, from, to) => {
  expect(getPeriodRange(period, today)).toEqual({ from, to });
});

test('moves the end of a range when its start passes it', () => {
  const range = { from: '2027-03-01', to: '2027-03-07' };

  expect(setRangeEnd(range, 'from', '2027-04-01')).toEqual({
    from: '2027-04-01',
    to: '2027-04-01',
  });
});

test('keeps a layout unchanged when the template has gained a column', () => {
  const columns = ['store', 'added', 'share'].map(key => ({ key, label: key }));
  const layoutColumns = [
    { key: 'share', label: 'Facing' },
    { key: 'store', label: '' },
  ];

  const editableColumns = buildEditableColumns(columns, layoutColumns);

  expect(editableColumns).toHaveLength(3);
  expect(buildLayoutColumns(editableColumns)).toEqual(layoutColumns);
});

test.each([
  [{}, '2027-03-01', '2027-03-31'],
  [{ from: '2027-01-05' }, '2027-01-05', '2027-03-10'],
  [{ from: '2027-04-05' }, '2027-04-05', '2027-04-05'],
  [{ to: '2027-02-20' }, '2027-02-01', '2027-02-20'],
  [{ from: '2027-01-05', to: '2027-01-06' }, '2027-01-05', '2027-01-06'],
])('completes the range %j as %s to %s', (range, from, to) => {
  expect(getInitialRange(range, '2027-03-10')).toEqual({ from, to });
});
