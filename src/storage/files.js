import AppError from '../domain/AppError';

const ERROR_CODES_BY_METHOD = {
  getFreeBytes: 'storage_read_failed',
  getSize: 'storage_read_failed',
  getUri: 'storage_read_failed',
  hashFile: 'storage_read_failed',
  listFiles: 'storage_read_failed',
  readRange: 'storage_read_failed',
  moveFile: 'storage_write_failed',
  removePath: 'storage_write_failed',
  renameFile: 'storage_write_failed',
};

/** The methods of `device.files` that sync uses, with every failure as an AppError. */
export const openFiles = device =>
  Object.fromEntries(
    Object.entries(ERROR_CODES_BY_METHOD).map(([method, errorCode]) => [
      method,
      (...args) =>
        device.files[method](...args).catch(cause => {
          throw new AppError(errorCode, `${method}: ${cause.message}`, {
            cause,
          });
        }),
    ]),
  );
