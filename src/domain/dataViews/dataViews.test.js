import { buildField, buildUser } from '../../../dev/testing/builders';
import { getViewport, mergeOverlappingClusters } from './clusters';
import { buildLayoutsByVersion, listColumns } from './columns';
import { intersectDayRange } from './dayRanges';
import {
  countByDay,
  filterSubmissions,
  listClusters,
} from './localSubmissions';
import { sortSubmissions } from './sorting';

const CREATED_AT = '2027-03-01T12:30:00Z';

test('counts a submission on its day in the time zone of the organisation', () => {
  expect(countByDay([{ createdAt: CREATED_AT }], 'Pacific/Auckland')).toEqual([
    { day: '2027-03-02', count: 1 },
  ]);
});

test('finds nothing on a calendar day outside the date filter', () => {
  const filters = intersectDayRange({ from: '2027-03-05' }, '2027-03-01');

  expect(
    filterSubmissions([{ createdAt: CREATED_AT }], filters, 'UTC'),
  ).toEqual([]);
});

test.each([
  ['text', ['apple', 'Éclair', 'Zest', undefined]],
  ['decimal', [0, 9, 10, undefined]],
  ['yesNo', [false, true, undefined]],
])('sorts %s answers with empty cells last', (type, expected) => {
  const layouts = buildLayoutsByVersion([
    { version: 1, fields: [buildField('answer', type)] },
  ]);
  const submissions = expected
    .map(answer => ({
      templateVersion: 1,
      createdAt: CREATED_AT,
      values: { answer },
    }))
    .reverse();

  const sorted = sortSubmissions(
    submissions,
    { sortBy: 'answer', isDescending: false },
    layouts,
  );

  expect(sorted.map(({ values }) => values.answer)).toEqual(expected);
});

test('lists the columns of removed fields last', () => {
  const layouts = buildLayoutsByVersion([
    { version: 2, fields: [buildField('kept', 'text')] },
    {
      version: 1,
      fields: [buildField('removed', 'text'), buildField('kept', 'text')],
    },
  ]);

  const ids = listColumns(layouts, buildUser()).map(column => column.id);

  expect(ids).toEqual(['$title', '$createdAt', '$author', 'kept', 'removed']);
});

test('wraps a viewport around the antimeridian', () => {
  const viewport = getViewport({ lat: 0, lng: 179, latDelta: 4, lngDelta: 4 });

  expect(viewport).toEqual({ south: -3, north: 3, west: 176, east: -178 });
});

test('adds the counts and bounds of overlapping pins', () => {
  const clusters = listClusters([0, 1, 90].map(lng => ({ lat: 0, lng })));

  expect(mergeOverlappingClusters(clusters, 1000)).toMatchObject([
    { count: 2, bounds: { west: 0, east: 1 } },
    { count: 1, lng: 90 },
  ]);
});
