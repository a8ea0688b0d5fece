import { isAnswered } from './layout';

/** The names of the media field types are also the media kinds. */
export const MEDIA_KINDS = ['photo', 'video', 'signature', 'file'];

export const MAX_COUNTS_PER_SUBMISSION = { photo: 10, video: 1 };

/** Returns `{ item, kind, path }` for each media item in `questions`, in form order. */
export const listMediaItems = questions =>
  questions
    .filter(
      question =>
        MEDIA_KINDS.includes(question.field.type) && isAnswered(question),
    )
    .flatMap(({ field, path, value }) =>
      value.map(item => ({ item, kind: field.type, path })),
    );

export const findMediaLimitErrors = questions => {
  const counts = {};
  const errors = {};
  for (const { kind, path } of listMediaItems(questions)) {
    counts[kind] = (counts[kind] ?? 0) + 1;
    if (counts[kind] > (MAX_COUNTS_PER_SUBMISSION[kind] ?? Infinity)) {
      errors[path] = `too_many_${kind}s`;
    }
  }
  return errors;
};
