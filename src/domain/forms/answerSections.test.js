import { buildField } from '../../../dev/testing/builders';
import { listAnswerSections } from './answerSections';

const BRAKES_FIELD = buildField('brakes', 'singleChoice', {
  options: [
    { id: 'pass', label: 'Pass', score: 3 },
    { id: 'worn', label: 'Worn', score: 2 },
    { id: 'fail', label: 'Fail', score: 1 },
    { id: 'absent', label: 'N/A', score: null },
  ],
});

test.each([
  ['pass', 'success'],
  ['worn', 'warning'],
  ['fail', 'error'],
  ['absent', null],
  [undefined, null],
])('gives the answer %s the score tone %s', (brakes, expectedTone) => {
  const [{ rows }] = listAnswerSections([BRAKES_FIELD], { values: { brakes } });

  expect(rows).toMatchObject([[{ scoreTone: expectedTone }]]);
});
