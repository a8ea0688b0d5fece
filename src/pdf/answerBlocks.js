import { FIELD_RULES } from '../domain/forms/fieldRules';
import { isAnswered } from '../domain/forms/layout';
import { splitList } from '../domain/lists';
import { isImageKind } from '../domain/media';
import { formatAnswer } from '../fields/registry';
import i18next from '../i18n';
import { formatNumber } from '../i18n/format';
import { formatCoordinates } from '../i18n/formatLocation';
import { formatFullTimestamp, joinDetails } from './formatting';

const MAX_TABLE_COLUMNS = 5;
const PICTURES_PER_ROW = 2;
// A longer answer may continue on the next page.
const MAX_UNSPLIT_LENGTH = 400;

// About one line of the narrow column.
const MAX_SHORT_TEXT_LENGTH = 28;

const REDACTION_KEYS = {
  erased: 'privacy.erasedValue',
  withheld: 'submission.withheld',
};

const isPrinted = question => isAnswered(question) || question.redaction;

/** Names what makes a location or a picture weaker evidence than it appears. */
const describeSource = ({ isMocked, captureSource }) =>
  joinDetails([
    isMocked && i18next.t('submission.pdf.mockedLocation'),
    captureSource === 'place' && i18next.t('submission.pdf.pickedLocation'),
    captureSource === 'gallery' && i18next.t('submission.pdf.gallery'),
  ]);

const formatQuestion = question => {
  if (!question) {
    return '';
  }
  const { field, value, redaction } = question;
  return redaction
    ? i18next.t(REDACTION_KEYS[redaction])
    : joinDetails([
        formatAnswer(value, field),
        field.type === 'location' && describeSource(value),
      ]);
};

const describeCapture = item =>
  joinDetails([
    item.capturedAt && formatFullTimestamp(item.capturedAt),
    [item.lat, item.lng].every(Number.isFinite) && formatCoordinates(item),
    describeSource(item),
  ]);

const buildPicture = (item, field, pictureUris) => ({
  kind: field.type,
  uri: pictureUris.get(item.mediaId),
  missingText: i18next.t(`submission.pdf.missing.${field.type}`),
  caption:
    field.type === 'signature' ? formatAnswer([item], field) : item.caption,
  details: describeCapture(item),
});

/** A row of pictures is an answer of its own, so that a page can break between two rows. */
const buildAnswers = (question, pictureUris) => {
  const { field, value, redaction } = question;
  if (redaction || !isImageKind(field.type)) {
    const text = formatQuestion(question);
    return [
      {
        label: field.label,
        text,
        tone: question.scoreTone,
        isLong: text.length > MAX_UNSPLIT_LENGTH,
      },
    ];
  }
  return splitList(value, PICTURES_PER_ROW).map((items, index) => ({
    label: index === 0 ? field.label : '',
    pictures: items.map(item => buildPicture(item, field, pictureUris)),
  }));
};

/** A checklist has long questions and short answers, so its labels get the wide column. */
const buildAnswerList = (questions, pictureUris) => {
  const answers = questions.flatMap(question =>
    buildAnswers(question, pictureUris),
  );
  const countLongTexts = key =>
    answers.filter(answer => answer[key]?.length > MAX_SHORT_TEXT_LENGTH)
      .length;

  return {
    answers,
    isChecklist: countLongTexts('label') > 1 && countLongTexts('text') === 0,
  };
};

const buildTable = (fields, rows) => {
  const buildCells = getText =>
    fields.map(field => ({
      text: getText(field),
      isNumeric: FIELD_RULES[field.type].isNumeric,
    }));

  return {
    columns: buildCells(field => field.label),
    rows: rows.map(questions => ({
      cells: buildCells(field =>
        formatQuestion(questions.find(question => question.field === field)),
      ),
    })),
  };
};

const fitsInTable = fields =>
  fields.length <= MAX_TABLE_COLUMNS &&
  !fields.some(field => isImageKind(field.type));

/**
 * Turns an element of listAnswerSections into blocks: a `heading` with `answers` or a `table`.
 * As in the server's PDF, unanswered questions are left out.
 */
export const buildSectionBlocks = (section, pictureUris) => {
  const rows = section.rows.map(questions => questions.filter(isPrinted));
  const printedFields = new Set(rows.flat().map(({ field }) => field));
  const fields = section.fields.filter(field => printedFields.has(field));
  if (fields.length === 0) {
    return [];
  }

  const heading = section.header?.label;
  const headingScore =
    section.score !== null &&
    i18next.t('submission.score', { score: formatNumber(section.score) });

  if (!section.repeatId) {
    return [
      { heading, headingScore, ...buildAnswerList(rows[0], pictureUris) },
    ];
  }
  if (fitsInTable(fields)) {
    return [{ heading, headingScore, table: buildTable(fields, rows) }];
  }
  return rows.map((questions, index) => ({
    heading: i18next.t('submission.pdf.rowHeading', {
      heading,
      number: index + 1,
      rowCount: rows.length,
    }),
    ...buildAnswerList(questions, pictureUris),
  }));
};
