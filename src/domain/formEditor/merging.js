import { getContent, listContentChanges } from './content';
import { insertFieldsAfter, removeFields } from './fieldList';

const getChangeTarget = ({ kind, field }) =>
  field ? `field/${field.id}` : kind;

/** Inserts `field` after the nearest field that precedes it in `sourceFields` and still exists. */
const insertAtSourcePosition = (fields, field, sourceFields) => {
  const previousField = sourceFields
    .slice(
      0,
      sourceFields.findIndex(({ id }) => id === field.id),
    )
    .findLast(({ id }) => fields.some(other => other.id === id));
  return insertFieldsAfter(fields, previousField?.id, [field]);
};

const applyChange = (content, { kind, field }, source) => {
  const { fields } = content;
  switch (kind) {
    case 'added':
      return {
        ...content,
        fields: insertAtSourcePosition(fields, field, source.fields),
      };
    case 'changed':
      return {
        ...content,
        fields: fields.map(other => (other.id === field.id ? field : other)),
      };
    case 'removed':
      return { ...content, fields: removeFields(fields, [field]) };
    default:
      return { ...content, [kind]: source[kind] };
  }
};

const applyChanges = (target, changes, source) =>
  changes.reduce(
    (content, change) => applyChange(content, change, source),
    getContent(target),
  );

/** A three-way merge. Returns null if both sides changed the same field or setting, or the order. */
export const mergeContent = ({ base, local, remote }) => {
  const localChanges = listContentChanges(base, local);
  const remoteChanges = listContentChanges(base, remote);
  const localTargets = new Set(localChanges.map(getChangeTarget));
  if (remoteChanges.some(change => localTargets.has(getChangeTarget(change)))) {
    return null;
  }

  return localTargets.has('reordered')
    ? applyChanges(local, remoteChanges, remote)
    : applyChanges(remote, localChanges, local);
};
