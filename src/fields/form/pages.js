import { isAnswered } from '../../domain/forms/layout';
import { countAnswers } from '../../domain/forms/summary';
import { listPageItems, listPageQuestions } from './pageItems';

/** A page shows one section. */
export const buildPages = layout =>
  layout.sections.map((section, sectionIndex) => ({
    section,
    sectionIndex,
    hasConsentNotice: Boolean(layout.consentNotice),
  }));

/** A repeating section without rows still shows the button that adds one. */
export const isPageVisible = ({ section }, { hiddenPaths }) =>
  !hiddenPaths.has(section.header?.id) &&
  (section.repeatId !== null ||
    section.fields.some(field => !hiddenPaths.has(field.id)));

export const isPageStarted = (page, evaluation) =>
  countAnswers(listPageQuestions(page, evaluation)).answeredCount > 0;

/** The path of a started page's first invalid answer, else of its first unanswered question. */
export const findResumePath = (page, evaluation) => {
  if (!isPageStarted(page, evaluation)) {
    return undefined;
  }
  return (
    listInvalidPaths(page, evaluation)[0] ??
    listPageQuestions(page, evaluation).find(
      question => question.field.type !== 'calculated' && !isAnswered(question),
    )?.path
  );
};

export const listInvalidPaths = (page, evaluation) =>
  listPageItems(page, evaluation)
    .map(item => item.path)
    .filter(path => evaluation.errors[path]);
