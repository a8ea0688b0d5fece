import { evaluateForm } from '../../domain/forms/evaluation';
import {
  buildLayout,
  isAnswered,
  listQuestions,
} from '../../domain/forms/layout';
import { calculateScore } from '../../domain/forms/summary';
import { splitList } from '../../domain/lists';

// A card is one list item, so a very long section is split to stay virtualised.
const MAX_QUESTIONS_PER_CARD = 20;

const buildCards = (section, questions, values) => {
  if (!section.repeatId) {
    return splitList(questions, MAX_QUESTIONS_PER_CARD).map(cardQuestions => ({
      questions: cardQuestions,
    }));
  }

  const rows = values[section.repeatId] ?? [];
  if (rows.length === 0) {
    return [{ questions: [] }];
  }
  return rows.map((_, rowIndex) => ({
    rowNumber: rowIndex + 1,
    questions: questions.filter(question => question.rowIndex === rowIndex),
  }));
};

/** A submission's answers as list items of `kind` heading or card. Questions that were never asked are left out. */
export const buildAnswerItems = (fields, { values, withheldFieldIds = [] }) => {
  const layout = buildLayout(fields);
  const { hiddenPaths } = evaluateForm(layout, values);
  const askedQuestions = listQuestions(layout, values)
    .map(question => ({
      ...question,
      isWithheld: withheldFieldIds.includes(question.field.id),
    }))
    .filter(
      question =>
        isAnswered(question) ||
        question.isWithheld ||
        !hiddenPaths.has(question.path),
    );

  return layout.sections.flatMap((section, sectionIndex) => {
    const questions = askedQuestions.filter(
      question => question.section === section,
    );
    const isEmptyRepeat =
      section.repeatId && !hiddenPaths.has(section.repeatId);
    if (questions.length === 0 && !isEmptyRepeat) {
      return [];
    }

    const cards = buildCards(section, questions, values).map(
      (card, cardIndex) => ({
        ...card,
        kind: 'card',
        id: `${sectionIndex}/${cardIndex}`,
      }),
    );
    if (!section.header) {
      return cards;
    }
    const score = calculateScore(questions.filter(isAnswered));
    return [
      {
        kind: 'heading',
        id: `${sectionIndex}`,
        title: section.header.label,
        score,
      },
      ...cards,
    ];
  });
};
