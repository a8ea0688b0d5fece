import {
  buildField,
  buildOrganisation,
  buildTemplateVersion,
} from '../../dev/testing/builders';
import { buildSubmissionHtml } from './submissionHtml';

const MARKUP = '</style></title><script>"';
const NOTES_FIELD = buildField('notes', 'text', { label: 'Notes' });
const EMAIL_FIELD = buildField('email', 'email', {
  label: 'Contact',
  isPersonal: true,
});
const PHOTO_FIELD = buildField('photos', 'photo', { label: 'Photos' });
const REPEAT_FIELD = buildField('parts', 'section', {
  label: 'Parts',
  isRepeating: true,
});

const buildHtml = (fields, submission, options) =>
  buildSubmissionHtml({
    submission: {
      title: 'The Maltings',
      templateName: 'Lift service',
      templateVersion: 1,
      status: 'synced',
      createdAt: '2027-03-01T09:00:00',
      values: {},
      ...submission,
    },
    version: buildTemplateVersion({ fields }),
    authorName: 'Kofi Mensah',
    organisation: buildOrganisation(),
    logo: null,
    pictureUris: new Map(),
    fonts: [],
    usesPageRule: true,
    ...options,
  });

const buildText = (...args) =>
  buildHtml(...args)
    .split('<body>')[1]
    .replace(/(<[^>]*>|\s)+/g, ' ');

const buildRows = (...rowValues) =>
  rowValues.map((values, index) => ({ rowId: `${index}`, values }));

test('escapes markup in every text that users write', () => {
  const fields = [
    { ...NOTES_FIELD, label: MARKUP },
    PHOTO_FIELD,
    { ...REPEAT_FIELD, label: MARKUP },
    buildField('part', 'text', { label: MARKUP }),
  ];
  const values = {
    notes: MARKUP,
    photos: [{ mediaId: 'first', caption: MARKUP }],
    parts: buildRows({ part: MARKUP }),
  };

  const html = buildHtml(
    fields,
    { title: MARKUP, templateName: `${MARKUP} form`, values },
    { authorName: MARKUP, organisation: buildOrganisation({ name: MARKUP }) },
  );

  expect(html).toContain('&lt;script&gt;');
  expect(html).not.toContain('<script>');
});

test('prints zero and false as answers', () => {
  const fields = [buildField('Faults', 'number'), buildField('Safe', 'yesNo')];

  const text = buildText(fields, { values: { Faults: 0, Safe: false } });

  expect(text).toContain('Faults 0 Safe No');
});

test('omits an unanswered question', () => {
  expect(buildText([NOTES_FIELD])).not.toContain('Notes');
});

test('marks a withheld answer', () => {
  expect(buildText([EMAIL_FIELD], { withheldFieldIds: ['email'] })).toContain(
    'Contact Hidden: personal details',
  );
});

test('marks an erased answer', () => {
  expect(
    buildText([EMAIL_FIELD], { erasedAt: '2027-03-02T09:00:00' }),
  ).toContain('Contact Erased');
});

test('prints the signer and the full date of a signature from today', () => {
  const capturedAt = '2027-03-01T09:30:00';
  jest.setSystemTime(new Date(capturedAt));
  const signature = [{ mediaId: 'first', signerName: 'Sam Doe', capturedAt }];

  const text = buildText([buildField('signature', 'signature')], {
    values: { signature },
  });

  expect(text).toMatch(/Signed by Sam Doe [\w ,]+2027, 9:30/);
});

test('names a picture without a file as missing, with its caption', () => {
  const photos = [{ mediaId: 'first', caption: 'Worn roller' }];

  expect(buildText([PHOTO_FIELD], { values: { photos } })).toContain(
    'Photo missing from this copy Worn roller',
  );
});

test('flags a mocked location', () => {
  const site = { lat: 51.45, lng: -2.59, isMocked: true };

  expect(
    buildText([buildField('site', 'location')], { values: { site } }),
  ).toContain('51.45000, -2.59000 · Simulated location');
});

test('prints a score of zero', () => {
  const options = [
    { id: 'pass', label: 'Pass', score: 1 },
    { id: 'fail', label: 'Fail', score: 0 },
  ];
  const fields = [buildField('brakes', 'singleChoice', { options })];

  expect(buildText(fields, { values: { brakes: 'fail' } })).toContain(
    ' 0% Score',
  );
});

test('prints a repeating section as a table', () => {
  const parts = buildRows({ notes: 'Roller' }, { notes: 'Belt' });

  expect(
    buildText([REPEAT_FIELD, NOTES_FIELD], { values: { parts } }),
  ).toContain('Parts Notes Roller Belt');
});

test('gives each row a heading when a repeating section has pictures', () => {
  const parts = buildRows(
    { photos: [{ mediaId: 'first' }] },
    { notes: 'Belt' },
  );

  expect(
    buildText([REPEAT_FIELD, NOTES_FIELD, PHOTO_FIELD], { values: { parts } }),
  ).toContain('Parts, 2 of 2 Notes Belt');
});

test('says that a queued record has not been sent', () => {
  expect(buildText([], { status: 'queued' })).toContain(
    'before the record was sent',
  );
});

test('says that a record was deleted', () => {
  expect(buildText([], { deletedAt: '2027-03-02T09:00:00' })).toContain(
    'This record was deleted on',
  );
});

test('has no page rule when the device adds the margins', () => {
  expect(buildHtml([], {}, { usesPageRule: false })).not.toContain('@page');
});
