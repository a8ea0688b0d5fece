import { lruMemoize } from '@reduxjs/toolkit';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { set, useForm } from 'react-hook-form';
import { evaluateForm } from '../../domain/forms/evaluation';
import { buildLayout } from '../../domain/forms/layout';
import { buildInputValues } from './inputValues';

/** Memoised by the serialised values, so the resolver and the live evaluation share one result. */
const createEvaluator = layout => {
  const resultCache = new Map();
  return lruMemoize(serializedValues =>
    evaluateForm(layout, JSON.parse(serializedValues), resultCache),
  );
};

const createResolver = evaluateValues => rawValues => {
  const errors = {};
  for (const [path, code] of Object.entries(
    evaluateValues(JSON.stringify(rawValues)).errors,
  )) {
    set(errors, path, { type: code });
  }
  return { values: rawValues, errors };
};

const createAnswerForm = ({ form, layout, evaluateValues }) => {
  const listeners = new Set();
  const pendingImports = new Set();
  let serializedValues = JSON.stringify(form.getValues());
  let evaluation = evaluateValues(serializedValues);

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
        evaluation = evaluateValues(serializedValues);
        listeners.forEach(listener => listener());
      }
    },
  };
};

/** A react-hook-form form over a template's fields, with its live evaluation. The result is stable. */
export const useAnswerForm = ({ fields, consentNotice }, initialValues) => {
  const [layout] = useState(() => buildLayout(fields, consentNotice));
  const [evaluateValues] = useState(() => createEvaluator(layout));
  const [formOptions] = useState(() => ({
    mode: 'all',
    defaultValues: buildInputValues(layout, initialValues),
    resolver: createResolver(evaluateValues),
  }));
  const form = useForm(formOptions);
  const [answerForm] = useState(() =>
    createAnswerForm({ form, layout, evaluateValues }),
  );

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

/** Re-renders only when `selectValue(evaluation)`, which must be a primitive, changes. */
export const useEvaluation = (answerForm, selectValue) =>
  useSyncExternalStore(answerForm.subscribe, () =>
    selectValue(answerForm.getEvaluation()),
  );
