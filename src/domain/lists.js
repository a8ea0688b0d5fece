export const toggleItem = (items, item) =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];

export const splitList = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** Inserts `{ id, heading }` before each run of `items` for which `getHeading` returns the same text. */
export const insertHeadings = (items, getHeading) => {
  const headings = items.map(getHeading);

  return items.flatMap((item, index) =>
    headings[index] === headings[index - 1]
      ? [item]
      : [{ id: `heading/${headings[index]}`, heading: headings[index] }, item],
  );
};

/** FlashList's `getItemType` for the result of insertHeadings. */
export const getListItemType = item => (item.heading ? 'heading' : 'row');
