const buildErrorBody = (code, fieldErrors = {}) => ({
  code,
  message: `code=${code}`,
  fieldErrors,
});

export const buildErrorResponse = (status, code, fieldErrors) => ({
  status,
  data: buildErrorBody(code, fieldErrors),
});

export const buildResponse = data => ({ status: 200, data });

export const buildPageResponse = items =>
  buildResponse({ items, nextCursor: null });
