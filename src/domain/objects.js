const isObject = value => typeof value === 'object' && value !== null;

/** Compares JSON values, ignoring the order of keys. */
export const isDeepEqual = (first, second) =>
  isObject(first) && isObject(second) && first !== second
    ? Object.keys({ ...first, ...second }).every(key =>
        isDeepEqual(first[key], second[key]),
      )
    : first === second;

/** The attributes of `next` whose values differ from those of `previous`. */
export const getChangedAttributes = (previous, next) =>
  Object.fromEntries(
    Object.entries(next).filter(
      ([name, value]) => !isDeepEqual(previous[name], value),
    ),
  );
