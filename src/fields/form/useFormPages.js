import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showToast } from '../../components/Toast';
import { listPageItems } from './pageItems';
import {
  buildPages,
  findResumePath,
  isPageStarted,
  isPageVisible,
  listInvalidPaths,
} from './pages';
import { useEvaluation } from './useAnswerForm';

const findPosition = (pages, evaluation, path) => {
  const page =
    path &&
    pages.find(candidate =>
      listPageItems(candidate, evaluation).some(item => item.path === path),
    );
  return page
    ? { sectionIndex: page.sectionIndex, targetPath: path }
    : { sectionIndex: 0 };
};

const findResumePosition = (pages, evaluation) => {
  const page = pages.slice(1).findLast(item => isPageStarted(item, evaluation));
  return page
    ? {
        sectionIndex: page.sectionIndex,
        targetPath: findResumePath(page, evaluation),
      }
    : { sectionIndex: 0 };
};

/**
 * Moves between a form's pages and to its errors. It starts at `initialPath`, if given,
 * else with `shouldResume` on the last page that has an answer.
 */
const useFormPages = (answerForm, { initialPath, shouldResume } = {}) => {
  const { t } = useTranslation();
  const [allPages] = useState(() => buildPages(answerForm.layout));
  const pages = useEvaluation(answerForm, evaluation =>
    allPages.filter(page => isPageVisible(page, evaluation)),
  );
  const [position, setPosition] = useState(() =>
    shouldResume && !initialPath
      ? findResumePosition(pages, answerForm.getEvaluation())
      : findPosition(pages, answerForm.getEvaluation(), initialPath),
  );
  // Errors of untouched inputs stay hidden until Next or Submit has checked them.
  const [checkedPaths, setCheckedPaths] = useState(() => new Set());

  const pageIndex = Math.max(
    0,
    pages.findLastIndex(page => page.sectionIndex <= position.sectionIndex),
  );

  /** Opens the page at its top, or at the question with `targetPath`. */
  const goToPage = (index, targetPath) => {
    Keyboard.dismiss();
    setPosition({ sectionIndex: pages[index].sectionIndex, targetPath });
  };

  /** Returns whether `checkedPages` are valid. If not, shows their errors and goes to the first. */
  const validatePages = checkedPages => {
    const evaluation = answerForm.getEvaluation();
    const invalidPaths = checkedPages.flatMap(page =>
      listInvalidPaths(page, evaluation),
    );
    if (invalidPaths.length === 0) {
      return true;
    }

    Keyboard.dismiss();
    setCheckedPaths(new Set([...checkedPaths, ...invalidPaths]));
    setPosition(findPosition(pages, evaluation, invalidPaths[0]));
    showToast(t('formFill.errorCount', { count: invalidPaths.length }), {
      tone: 'warning',
    });
    return false;
  };

  return {
    pages,
    pageIndex,
    page: pages[pageIndex],
    isLastPage: pageIndex === pages.length - 1,
    position,
    checkedPaths,
    goToPage,
    goToNextPage: () =>
      validatePages([pages[pageIndex]]) && goToPage(pageIndex + 1),
    waitForImports: answerForm.waitForImports,
    validateAllPages: () => validatePages(pages),
  };
};

export default useFormPages;
