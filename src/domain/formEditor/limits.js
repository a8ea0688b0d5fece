/** The server refuses a template that exceeds any of these. */
export const MAX_FIELDS = 500;
export const MAX_OPTIONS = 2000;
export const MAX_RULES = 20;
export const MAX_NAME_LENGTH = 120;
export const MAX_SHORT_TEXT_LENGTH = 300;
export const MAX_LONG_TEXT_LENGTH = 4000;
export const MAX_ANSWER_LENGTH = 20000;
export const MAX_SCORE = 1000000;
