import Big from 'big.js';
import { sanitizeText } from '../text';
import AnswerError from './AnswerError';
import { isConditionMet } from './conditions';
import { CONSENT_PATH, findConsentErrors } from './consent';
import { FIELD_RULES } from './fieldRules';
import { evaluateFormula } from './formulas';
import { buildRowPrefix, listQuestions } from './layout';
import { findMediaLimitErrors } from './mediaItems';

const isEmptyInput = value =>
  value === undefined || value === null || value.length === 0;

/** Returns `{ value }`, `{ errorCode }`, or `{}` for an empty optional answer. */
export const parseAnswer = (field, rawValue) => {
  const input =
    typeof rawValue === 'string' ? sanitizeText(rawValue) : rawValue;
  if (isEmptyInput(input)) {
    return field.required ? { errorCode: 'required' } : {};
  }

  try {
    return { value: FIELD_RULES[field.type].parseValue(input, field) };
  } catch (error) {
    if (error instanceof AnswerError) {
      return { errorCode: error.code };
    }
    throw error;
  }
};

/** A scope is the top level of a submission, or one row of a repeating section. */
class FormEvaluation {
  values = {};
  errors = {};
  hiddenPaths = new Set();
  scopesByRepeatId = new Map();

  constructor(layout, rawValues, resultCache) {
    this.layout = layout;
    this.resultCache = resultCache;
    this.scopesByRepeatId.set(null, [
      { pathPrefix: '', repeatId: null, rawValues, values: this.values },
    ]);

    for (const field of layout.evaluationOrder) {
      this.getScopes(field.id).forEach(scope =>
        this.evaluateField(field, scope),
      );
    }
  }

  getScopes(fieldId) {
    return this.scopesByRepeatId.get(this.layout.getRepeatId(fieldId)) ?? [];
  }

  getAnswer(fieldId, scope) {
    return scope.values[fieldId] ?? this.values[fieldId];
  }

  evaluateField(field, scope) {
    const path = scope.pathPrefix + field.id;
    if (!this.isVisible(field, scope)) {
      this.hiddenPaths.add(path);
      return;
    }

    const { value = null, errorCode } = this.computeValue(field, scope, path);
    if (errorCode) {
      this.errors[path] = errorCode;
    } else if (value !== null) {
      scope.values[field.id] = value;
    }
  }

  isVisible(field, scope) {
    const header = this.layout.sectionsByFieldId.get(field.id)?.header;
    return (
      !this.hiddenPaths.has(header?.id) &&
      isConditionMet(field.visibilityCondition, id => this.getAnswer(id, scope))
    );
  }

  computeValue(field, scope, path) {
    if (field.type === 'calculated') {
      const getOperand = id => this.getOperand(id, scope);
      const operands = this.layout.operandIdsByFieldId
        .get(field.id)
        .map(getOperand);
      return this.getCachedResult(path, operands.join(), () => ({
        value: evaluateFormula(field.formula, getOperand),
      }));
    }
    if (field.type === 'section') {
      return field.isRepeating ? this.parseRows(field, scope) : {};
    }
    const rawValue = scope.rawValues[field.id];
    return this.getCachedResult(path, rawValue, () =>
      parseAnswer(field, rawValue),
    );
  }

  /** Calls `computeResult` unless the cached result at `path` came from the same `input`. */
  getCachedResult(path, input, computeResult) {
    const cached = this.resultCache.get(path);
    if (cached && cached.input === input) {
      return cached.result;
    }
    const result = computeResult();
    this.resultCache.set(path, { input, result });
    return result;
  }

  parseRows(section, scope) {
    const { value: rawRows, errorCode } = parseAnswer(
      section,
      scope.rawValues[section.id],
    );
    if (!rawRows) {
      return { errorCode };
    }

    const rows = rawRows.map(({ rowId }) => ({ rowId, values: {} }));
    this.scopesByRepeatId.set(
      section.id,
      rows.map((row, index) => ({
        pathPrefix: buildRowPrefix(section.id, index),
        repeatId: section.id,
        rawValues: rawRows[index].values,
        values: row.values,
      })),
    );
    return { value: rows };
  }

  getOperand(fieldId, scope) {
    const repeatId = this.layout.getRepeatId(fieldId);
    // Outside its repeating section, a field stands for the total of its rows.
    if (repeatId !== null && repeatId !== scope.repeatId) {
      return this.getScopes(fieldId).reduce(
        (total, row) => total.plus(row.values[fieldId] ?? 0),
        Big(0),
      );
    }

    const value = this.getAnswer(fieldId, scope);
    return typeof value === 'number' ? value : null;
  }
}

/**
 * Turns raw input into stored values. `values` holds the valid, visible answers,
 * `errors` maps an answer path to its code, and `questions` lists the visible questions.
 */
export const evaluateForm = (layout, rawValues, resultCache = new Map()) => {
  const { values, errors, hiddenPaths } = new FormEvaluation(
    layout,
    rawValues,
    resultCache,
  );
  const questions = listQuestions(layout, values).filter(
    ({ path }) => !hiddenPaths.has(path),
  );
  const consentedAt = rawValues[CONSENT_PATH] ?? null;
  return {
    values,
    consentedAt,
    errors: {
      ...errors,
      ...findMediaLimitErrors(questions),
      ...findConsentErrors(layout, questions, consentedAt),
    },
    hiddenPaths,
    questions,
  };
};

/**
 * Returns an evaluateForm for `layout` that recomputes only the answers and formulas whose inputs changed.
 * Answers are compared by identity: a caller may mutate `rawValues` and its rows, but must replace an answer.
 */
export const createEvaluator = layout => {
  const resultCache = new Map();
  return rawValues => evaluateForm(layout, rawValues, resultCache);
};
