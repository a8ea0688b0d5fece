import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { createEvaluator } from '../../domain/forms/evaluation';
import { buildLayout } from '../../domain/forms/layout';
import { buildInputValues } from './inputValues';

const createAnswerForm = (form, layout) => {
  const listeners = new Set();
  const pendingImports = new Set();
  const evaluateValues = createEvaluator(layout);
  let serializedValues = JSON.stringify(form.getValues());
  let evaluation = evaluateValues(form.getValues());

  return {
    form,
    layout,
    getEvaluation: () => evaluation,
    /** An independent copy: react-hook-form mutates its values, and Redux freezes what it stores. */
    getRawValues: () => JSON.parse(serializedValues),
    /** Calls `listener` after each change of an answer. Returns the function that unsubscribes. */
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Awaits `promise`, which adds picked files to an answer, and makes waitForImports do so too. */
    trackImport: promise => {
      pendingImports.add(promise);
      return promise.finally(() => pendingImports.delete(promise));
    },
    hasPendingImports: () => pendingImports.size > 0,
    /** Rejects if a pending import fails. */
    waitForImports: () => Promise.all(pendingImports),
    // react-hook-form also emits its values when an input mounts, which is not a change.
    handleValues: rawValues => {
      const nextSerializedValues = JSON.stringify(rawValues);
      if (nextSerializedValues !== serializedValues) {
        serializedValues = nextSerializedValues;
        evaluation = evaluateValues(rawValues);
        listeners.forEach(listener => listener());
      }
    },
  };
};

/**
 * A react-hook-form form over a template's fields, with its live evaluation. The result is stable.
 * Errors come from the evaluation, because a resolver would rebuild all of them on each keystroke.
 */
export const useAnswerForm = ({ fields, consentNotice }, initialValues) => {
  const [layout] = useState(() => buildLayout(fields, consentNotice));
  const [defaultValues] = useState(() =>
    buildInputValues(layout, initialValues),
  );
  const form = useForm({ defaultValues });
  const [answerForm] = useState(() => createAnswerForm(form, layout));

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => answerForm.handleValues(form.getValues()),
      }),
    [form, answerForm],
  );

  return answerForm;
};

/** Re-renders only when `selectValue(evaluation)` changes, by shallow comparison. */
export const useEvaluation = (answerForm, selectValue) =>
  useSyncExternalStoreWithSelector(
    answerForm.subscribe,
    answerForm.getEvaluation,
    undefined,
    selectValue,
    shallowEqual,
  );
