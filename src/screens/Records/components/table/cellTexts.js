import { listAnswers } from '../../../../domain/forms/layout';
import { formatAnswer } from '../../../../fields/registry';
import i18next from '../../../../i18n';
import { formatNumber, formatTimestamp } from '../../../../i18n/format';

const ENTRY_SEPARATOR = '; ';

export const getColumnLabel = ({ id, field, section }) => {
  if (!field) {
    return i18next.t(`records.table.columns.${id.slice(1)}`);
  }
  return section.repeatId
    ? i18next.t('records.table.repeatedColumn', {
        question: field.label,
        section: section.header.label,
      })
    : field.label;
};

const formatCellAnswer = ({ field, value }) =>
  (field.type === 'location' && value.placeName) || formatAnswer(value, field);

/** The texts of a row's cells by column id. `layout` is undefined until its version has loaded. */
export const buildCellTexts = (submission, layout) => {
  const { authorName, createdAt, score, values, withheldFieldIds } = submission;
  const texts = new Map([
    ['$createdAt', formatTimestamp(createdAt)],
    ['$author', authorName],
    ...withheldFieldIds.map(id => [id, i18next.t('submission.withheld')]),
  ]);
  if (score !== null) {
    texts.set(
      '$score',
      i18next.t('records.table.score', { score: formatNumber(score) }),
    );
  }

  for (const answer of layout ? listAnswers(layout, values) : []) {
    const { id } = answer.field;
    const prefix = texts.has(id) ? texts.get(id) + ENTRY_SEPARATOR : '';
    texts.set(id, prefix + formatCellAnswer(answer));
  }
  return texts;
};
