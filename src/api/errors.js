import AppError from '../domain/AppError';

const TRANSIENT_STATUSES = [408, 429];
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

export class ApiError extends AppError {
  /**
   * @param {'transient' | 'rejected' | 'unauthorized' | 'licenceExpired'} kind
   * @param {import('./schema').components['schemas']['ErrorBody']} body
   */
  constructor(kind, { code, message, fieldErrors }) {
    super(code, message, { fieldErrors });
    this.kind = kind;
  }
}

const isErrorBody = body =>
  typeof body?.code === 'string' &&
  typeof body.message === 'string' &&
  typeof body.fieldErrors === 'object';

const getErrorKind = (status, code) => {
  if (status >= 500 || TRANSIENT_STATUSES.includes(status)) {
    return 'transient';
  }
  if (code === 'unauthorized') {
    return 'unauthorized';
  }
  return code === 'licence_expired' ? 'licenceExpired' : 'rejected';
};

/** For a response that did not come from the API, such as a Wi-Fi sign-in page. */
export const createUnexpectedResponseError = description =>
  new ApiError('transient', {
    code: 'unexpected_response',
    message: `response is not the API's JSON: ${description}`,
  });

/** Only the API's own error body can reject a write or end a session. */
export const classifyResponseError = (status, body) =>
  isErrorBody(body)
    ? new ApiError(getErrorKind(status, body.code), body)
    : createUnexpectedResponseError(`status=${status}`);

export const classifyRequestError = ({ response, code, message }) => {
  if (response) {
    return classifyResponseError(response.status, response.data);
  }
  return new ApiError('transient', {
    code: TIMEOUT_CODES.includes(code) ? 'timeout' : 'network_error',
    message,
  });
};
