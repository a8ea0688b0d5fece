import { lruMemoize } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';
import AppError from '../domain/AppError';
import { createEvaluator } from '../domain/forms/evaluation';
import { buildLayout, isAnswered } from '../domain/forms/layout';
import { countAnswers, findTitle } from '../domain/forms/summary';
import { transitionRecord } from '../domain/queue';
import { countUtf8Bytes } from '../domain/text';
import { selectRecord } from '../store/queueSlice';
import { selectTemplateVersion } from '../store/templateVersionsSlice';
import { processQueue } from './queueWorker';
import { storeRecords } from './records';
import { createUserThunk } from './userScope';

// The server accepts a body of 5 MiB; the difference leaves room for the other attributes.
const MAX_VALUES_BYTES = 5000000;

// Consecutive autosaves share one evaluator.
const getEvaluator = lruMemoize(({ fields, consentNotice }) =>
  createEvaluator(buildLayout(fields, consentNotice)),
);

/** `input` has `id`, `templateId`, `templateVersion` and the raw `values`, valid or not. */
const buildDraft = (state, input) => {
  const stored = selectRecord(state, input.id);
  if (stored && stored.status !== 'draft') {
    throw new AppError(
      'already_submitted',
      `record id=${input.id} has status=${stored.status}`,
    );
  }

  const version = selectTemplateVersion(state, input);
  const evaluation = getEvaluator(version)(input.values);
  const now = new Date().toISOString();
  const draft = {
    operation: 'saveSubmission',
    status: 'draft',
    createdAt: now,
    ...stored,
    ...input,
    ...countAnswers(evaluation.questions),
    title: findTitle(evaluation.questions.filter(isAnswered)) ?? version.name,
    templateName: version.name,
    consentedAt: evaluation.consentedAt,
    updatedAt: now,
  };
  return { draft, evaluation };
};

export const saveDraft = createUserThunk((scope, input) =>
  scope.runExclusive(() =>
    storeRecords(scope, [buildDraft(scope.getState(), input).draft]),
  ),
);

const requireSubmittable = ({ errors, values }) => {
  if (Object.keys(errors).length > 0) {
    throw new AppError('invalid_answers', 'values contain invalid answers', {
      fieldErrors: errors,
    });
  }
  if (countUtf8Bytes(JSON.stringify(values)) > MAX_VALUES_BYTES) {
    throw new AppError(
      'body_too_large',
      `values exceed maxBytes=${MAX_VALUES_BYTES}`,
    );
  }
};

/** Resolves once the write is stored as queued. Sending continues in the background. */
export const submitDraft = createUserThunk(async (scope, input) => {
  await scope.runExclusive(() => {
    const { draft, evaluation } = buildDraft(scope.getState(), input);
    requireSubmittable(evaluation);

    const event = { type: 'submitted', revisionId: generateUuid() };
    return storeRecords(scope, [
      transitionRecord({ ...draft, values: evaluation.values }, event),
    ]);
  });
  processQueue(scope);
});
