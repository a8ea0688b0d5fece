const omitPersonalFields = (layout, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([id]) => !layout.fieldsById.get(id)?.isPersonal,
    ),
  );

/** A copy of stored or raw values without the personal answers. */
export const removePersonalValues = (layout, values) => {
  const result = omitPersonalFields(layout, values);
  for (const { repeatId } of layout.sections) {
    if (repeatId && values[repeatId]) {
      result[repeatId] = values[repeatId].map(row => ({
        ...row,
        values: omitPersonalFields(layout, row.values),
      }));
    }
  }
  return result;
};
