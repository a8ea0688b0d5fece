/** An invalid answer. `code` is the same on the phone and the server. */
export default class AnswerError extends Error {
  constructor(code) {
    super(`invalid answer: code=${code}`);
    this.code = code;
  }
}
