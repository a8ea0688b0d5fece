import { hasScores } from '../forms/fieldRules/choice';
import { buildLayout } from '../forms/layout';
import { hasRight } from '../rights';

export const buildLayoutsByVersion = versions =>
  new Map(
    versions.map(({ version, fields }) => [version, buildLayout(fields)]),
  );

const isScored = field => hasScores(field) && !field.isPersonal;

/**
 * The built-in columns, the latest version's fields, and then the fields of earlier versions.
 * `layoutsByVersion` is ordered newest first.
 */
export const listColumns = (layoutsByVersion, user) => {
  const definitions = [...layoutsByVersion.values()].flatMap(layout =>
    layout.sections.flatMap(section =>
      section.fields.map(field => ({ field, section })),
    ),
  );
  const hasScore = definitions.some(({ field }) => isScored(field));
  const builtInIds = [
    '$title',
    '$createdAt',
    '$author',
    ...(hasScore ? ['$score'] : []),
  ];
  const columnsById = new Map(
    builtInIds.map(id => [id, { id, isSortable: true }]),
  );
  const hasWithheldAnswers =
    hasRight(user, 'viewAll') && !hasRight(user, 'viewPersonalData');

  for (const { field, section } of definitions) {
    const column = columnsById.get(field.id) ?? {
      id: field.id,
      field,
      section,
      isSortable: true,
    };
    column.isSortable &&= !(field.isPersonal && hasWithheldAnswers);
    columnsById.set(field.id, column);
  }
  return [...columnsById.values()];
};
