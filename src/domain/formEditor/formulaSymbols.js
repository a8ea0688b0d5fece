const SYMBOL_PATTERN = /\{[\w-]+\}|\S/g;

export const OPERATOR_SIGNS = { '+': '+', '-': '−', '*': '×', '/': '÷' };

/** A symbol is what one tap enters: a field reference or a single character. */
export const splitFormula = formula => formula.match(SYMBOL_PATTERN) ?? [];

/** Returns undefined unless `symbol` is a field reference. */
export const getReferencedId = symbol => /^\{(.+)\}$/.exec(symbol)?.[1];
