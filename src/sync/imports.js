import { importSpreadsheet, previewSpreadsheet } from '../api/imports';
import { refreshCaches } from './refresh';
import { createUserThunk } from './userScope';

// These are not RTK Query endpoints, which would put the file's bytes into Redux actions.

export const previewImport = createUserThunk((scope, request) =>
  previewSpreadsheet(scope.api, request),
);

export const applyImport = createUserThunk(async (scope, request) => {
  const result = await importSpreadsheet(scope.api, request);
  await refreshCaches(scope);
  return result;
});
