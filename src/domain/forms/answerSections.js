import { evaluateForm } from './evaluation';
import { findOption } from './fieldRules/choice';
import { buildLayout, isAnswered, listQuestions } from './layout';
import { calculateScore } from './summary';

const findRedaction = (question, { erasedAt, withheldFieldIds }) => {
  if (isAnswered(question)) {
    return null;
  }
  if (erasedAt && question.field.isPersonal) {
    return 'erased';
  }
  return withheldFieldIds?.includes(question.field.id) ? 'withheld' : null;
};

/** Returns success for a field's best option, error for its worst, and warning for those between. */
const findScoreTone = question => {
  const { field, value } = question;
  const percentage = isAnswered(question) ? calculateScore([question]) : null;
  if (percentage === null) {
    return null;
  }
  if (percentage === 100) {
    return 'success';
  }
  const { score } = findOption(field, value);
  const hasWorseOption = field.options.some(
    option => (option.score ?? score) < score,
  );
  return hasWorseOption ? 'warning' : 'error';
};

const groupIntoRows = (section, questions, values) =>
  section.repeatId
    ? (values[section.repeatId] ?? []).map((_, rowIndex) =>
        questions.filter(question => question.rowIndex === rowIndex),
      )
    : [questions];

/**
 * A submission as its reader sees it: the layout's sections, each with its `score` and `rows`,
 * the lists of its questions. A section that does not repeat has one row. A question gains a
 * `scoreTone` and a `redaction`: erased, withheld or null. Questions never asked are left out.
 */
export const listAnswerSections = (fields, submission) => {
  const { values, withheldFieldIds = [] } = submission;
  const layout = buildLayout(fields);
  const { hiddenPaths } = evaluateForm(layout, values);
  const askedQuestions = listQuestions(layout, values)
    .filter(
      question =>
        isAnswered(question) ||
        withheldFieldIds.includes(question.field.id) ||
        !hiddenPaths.has(question.path),
    )
    .map(question => ({
      ...question,
      redaction: findRedaction(question, submission),
      scoreTone: findScoreTone(question),
    }));

  return layout.sections.flatMap(section => {
    const questions = askedQuestions.filter(
      question => question.section === section,
    );
    const isVisibleRepeat =
      section.repeatId && !hiddenPaths.has(section.repeatId);
    if (questions.length === 0 && !isVisibleRepeat) {
      return [];
    }
    return {
      ...section,
      rows: groupIntoRows(section, questions, values),
      score: calculateScore(questions.filter(isAnswered)),
    };
  });
};
