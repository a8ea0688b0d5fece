import { isDeepEqual } from '../objects';

const SETTING_NAMES = [
  'name',
  'consentNotice',
  'allowedGroupIds',
  'retentionDays',
];

/** The attributes of a template that the editor changes. */
export const getContent = template => ({
  ...Object.fromEntries(SETTING_NAMES.map(name => [name, template[name]])),
  // The server sorts by `order` and keeps the list's own order among equal values.
  fields: template.fields.map(field => ({ ...field, order: 0 })),
});

export const hasSameContent = (first, second) =>
  isDeepEqual(getContent(first), getContent(second));

/**
 * Lists `{ kind, field }` for each added, changed or removed field, then `{ kind }` for a new
 * order and for each changed setting. A setting that `previous` lacks is not compared.
 */
export const listContentChanges = (previous, next) => {
  const [previousFields, nextFields] = [previous, next].map(
    content =>
      new Map(getContent(content).fields.map(field => [field.id, field])),
  );
  const changes = [];

  for (const [id, field] of nextFields) {
    if (!previousFields.has(id)) {
      changes.push({ kind: 'added', field });
    } else if (!isDeepEqual(previousFields.get(id), field)) {
      changes.push({
        kind: 'changed',
        field,
        previousField: previousFields.get(id),
      });
    }
  }
  for (const [id, field] of previousFields) {
    if (!nextFields.has(id)) {
      changes.push({ kind: 'removed', field });
    }
  }

  const previousOrder = [...previousFields.keys()].filter(id =>
    nextFields.has(id),
  );
  const nextOrder = [...nextFields.keys()].filter(id => previousFields.has(id));
  if (!isDeepEqual(previousOrder, nextOrder)) {
    changes.push({ kind: 'reordered' });
  }

  const changedSettings = SETTING_NAMES.filter(
    name => name in previous && !isDeepEqual(previous[name], next[name]),
  );
  return [...changes, ...changedSettings.map(kind => ({ kind }))];
};

/** The fields of `previous` that `next` marks as personal, which also covers their earlier answers. */
export const listNewlyPersonalFields = (previous, next) =>
  listContentChanges(previous, next)
    .filter(
      ({ kind, field, previousField }) =>
        kind === 'changed' && field.isPersonal && !previousField.isPersonal,
    )
    .map(({ field }) => field);
