import AppError from '../domain/AppError';

/**
 * Resolves to the code of the AppError that `promise` rejects with, or to null.
 * For background work that the next sync repeats. Programming errors still reject.
 */
export const captureErrorCode = async promise => {
  try {
    await promise;
    return null;
  } catch (error) {
    if (error instanceof AppError) {
      return error.code;
    }
    throw error;
  }
};
