const isEqual = (answer, expected) => {
  if (Array.isArray(answer)) {
    return answer.includes(expected);
  }
  if (typeof answer === 'string' && typeof expected === 'string') {
    return answer.toLowerCase() === expected.toLowerCase();
  }
  return answer === expected;
};

const COMPARISONS = {
  equals: isEqual,
  notEquals: (answer, expected) => !isEqual(answer, expected),
  greaterThan: (answer, expected) =>
    typeof answer === typeof expected && answer > expected,
  lessThan: (answer, expected) =>
    typeof answer === typeof expected && answer < expected,
  isAnswered: () => true,
  isEmpty: () => false,
};

/** An empty answer meets only `isEmpty`, so follow-up questions start hidden. */
const isRuleMet = (rule, answer) =>
  answer === undefined
    ? rule.operator === 'isEmpty'
    : COMPARISONS[rule.operator](answer, rule.value);

export const isConditionMet = (condition, getAnswer) => {
  if (!condition) {
    return true;
  }
  const results = condition.rules.map(rule =>
    isRuleMet(rule, getAnswer(rule.fieldId)),
  );
  return condition.match === 'any'
    ? results.some(Boolean)
    : results.every(Boolean);
};
