/** An expected failure. The app shows its own text for `code`; `message` is technical. */
export default class AppError extends Error {
  constructor(code, message, { fieldErrors = {}, cause } = {}) {
    super(message, { cause });
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}
