import { listAnswerSections } from '../../domain/forms/answerSections';
import { splitList } from '../../domain/lists';

// A card is one list item, so a very long section is split to stay virtualised.
const MAX_QUESTIONS_PER_CARD = 20;

const buildCards = ({ repeatId, rows }) => {
  if (!repeatId) {
    return splitList(rows[0], MAX_QUESTIONS_PER_CARD).map(questions => ({
      questions,
    }));
  }
  if (rows.length === 0) {
    return [{ questions: [] }];
  }
  return rows.map((questions, index) => ({ rowNumber: index + 1, questions }));
};

/** A submission's answers as list items of `kind` heading or card. */
export const buildAnswerItems = (fields, submission) =>
  listAnswerSections(fields, submission).flatMap((section, sectionIndex) => {
    const cards = buildCards(section).map((card, cardIndex) => ({
      ...card,
      kind: 'card',
      id: `${sectionIndex}/${cardIndex}`,
    }));
    if (!section.header) {
      return cards;
    }

    const heading = {
      kind: 'heading',
      id: `${sectionIndex}`,
      title: section.header.label,
      score: section.score,
    };
    return [heading, ...cards];
  });
