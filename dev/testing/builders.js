import { v4 as generateUuid } from 'uuid';
import openApi from '../../server/openapi.json';

const ORG_ID = generateUuid();
const { schemas } = openApi.components;

export const ALL_RIGHTS = schemas.Right.enum;

export const buildOrganisation = attributes => ({
  id: ORG_ID,
  name: 'Harbour Retail',
  timeZone: 'Europe/London',
  licenceStatus: 'active',
  licenceEnds: '2099-01-01',
  logoUrl: null,
  primaryColor: '#0B5CAD',
  secondaryColor: '#F2A516',
  menu: schemas.MenuItem.properties.key.enum.map((key, order) => ({
    key,
    order,
    label: '',
    icon: 'star',
    isHidden: false,
  })),
  ...attributes,
});

export const buildUser = attributes => ({
  id: generateUuid(),
  orgId: ORG_ID,
  email: `${generateUuid()}@example.com`,
  displayName: 'Ana Silva',
  phone: '',
  photoUrl: null,
  groupIds: [],
  rights: ['fillForms', 'editOwnSynced'],
  active: true,
  ...attributes,
});

/** A field with the defaults that the server adds. */
export const buildField = (id, type, attributes) => {
  const schemaName = schemas.FieldDef.discriminator.mapping[type]
    .split('/')
    .at(-1);
  const defaults = Object.entries(schemas[schemaName].properties).map(
    ([name, property]) => [name, property.default ?? null],
  );
  return {
    ...Object.fromEntries(defaults),
    id,
    type,
    label: id,
    ...attributes,
  };
};

export const buildTemplateVersion = attributes => ({
  templateId: generateUuid(),
  version: 1,
  name: 'Store visit',
  fields: [
    buildField('store', 'text', { label: 'Store', required: true }),
    buildField('share', 'number', {
      label: 'Share of shelf',
      min: 0,
      max: 100,
    }),
  ],
  consentNotice: '',
  publishedAt: new Date().toISOString(),
  ...attributes,
});

export const buildTemplateSummary = ({
  templateId,
  version,
  name,
  publishedAt,
}) => ({
  id: templateId,
  orgId: ORG_ID,
  name,
  version,
  status: 'published',
  hasUnpublishedChanges: false,
  allowedGroupIds: [],
  retentionDays: null,
  updatedAt: publishedAt,
});
