import Big from 'big.js';
import { MAX_MAGNITUDE } from './numbers';

const TOKEN_PATTERN = /\{[\w-]+\}|\d{1,15}(?:\.\d{1,15})?|\S/g;
const OPERAND_PATTERN = /^(\{.+\}|\d.*)$/;
const OPERATOR_ALIASES = { '×': '*', '÷': '/', '−': '-' };
const NEGATE = 'negate';
const PRECEDENCE = { '+': 1, '-': 1, '*': 2, '/': 2, [NEGATE]: 3 };

// The server rounds at the same places, so both compute the same result.
const STEP_DECIMALS = 20;
const RESULT_DECIMALS = 10;
const OPERATIONS = {
  '+': (left, right) => left.plus(right),
  '-': (left, right) => left.minus(right),
  '*': (left, right) => left.times(right),
  '/': (left, right) => (right.eq(0) ? null : left.div(right)),
};

/** A formula consists of numbers, `{fieldId}` references, + - * / and brackets. */
const tokenizeFormula = formula =>
  (formula.match(TOKEN_PATTERN) ?? []).map(
    token => OPERATOR_ALIASES[token] ?? token,
  );

/** Returns the tokens in postfix order (shunting-yard), or null for invalid syntax. */
export const parseFormula = formula => {
  const output = [];
  const operators = [];
  let expectsOperand = true;

  const popOperators = minPrecedence => {
    while (PRECEDENCE[operators.at(-1)] >= minPrecedence) {
      output.push(operators.pop());
    }
  };

  for (const token of tokenizeFormula(formula)) {
    if (expectsOperand && OPERAND_PATTERN.test(token)) {
      output.push(token);
      expectsOperand = false;
    } else if (expectsOperand && (token === '(' || token === '-')) {
      operators.push(token === '-' ? NEGATE : token);
    } else if (!expectsOperand && token in OPERATIONS) {
      popOperators(PRECEDENCE[token]);
      operators.push(token);
      expectsOperand = true;
    } else if (!expectsOperand && token === ')' && operators.includes('(')) {
      popOperators(1);
      operators.pop();
    } else {
      return null;
    }
  }

  popOperators(1);
  return expectsOperand || operators.length > 0 ? null : output;
};

export const getReferencedIds = formula =>
  (parseFormula(formula) ?? [])
    .filter(token => token.startsWith('{'))
    .map(token => token.slice(1, -1));

const evaluateToken = (token, stack, getOperand) => {
  if (token === NEGATE) {
    return stack.pop().neg();
  }
  if (token in OPERATIONS) {
    const [left, right] = stack.splice(-2);
    return OPERATIONS[token](left, right);
  }
  const operand = token.startsWith('{')
    ? getOperand(token.slice(1, -1))
    : token;
  return operand === null ? null : Big(operand);
};

/**
 * `getOperand(fieldId)` returns a number, a Big or null. The result is null for an empty
 * operand, a division by zero or a value that is too large.
 */
export const evaluateFormula = (formula, getOperand) => {
  const stack = [];
  for (const token of parseFormula(formula) ?? []) {
    const result = evaluateToken(token, stack, getOperand);
    if (result === null || result.abs().gt(MAX_MAGNITUDE)) {
      return null;
    }
    stack.push(result.round(STEP_DECIMALS));
  }
  // Adding 0 turns -0 into 0.
  return stack.length > 0
    ? stack[0].round(RESULT_DECIMALS).toNumber() + 0
    : null;
};
