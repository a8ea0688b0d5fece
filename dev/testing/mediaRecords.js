import { randomBytes } from 'node:crypto';
import { v4 as generateUuid } from 'uuid';
import { buildField } from './builders';
import TestPhone from './TestPhone';

export const MEDIA_TEMPLATE = {
  fields: [
    buildField('store', 'text', { label: 'Store' }),
    buildField('photo', 'photo', { label: 'Shelf photos' }),
    buildField('video', 'video', { label: 'Aisle video' }),
  ],
};

export const createMediaPhone = () =>
  TestPhone.createSignedIn({ template: MEDIA_TEMPLATE });

/** Captures a file of each size in `sizes`. Resolves to the `{ id, values }` of a new record. */
export const captureMedia = async (
  phone,
  { kind = 'photo', sizes = [1024], ...attributes } = {},
) => {
  const id = generateUuid();
  const items = await Promise.all(
    sizes.map(size =>
      phone.storeMedia({
        submissionId: id,
        kind,
        content: randomBytes(size),
        ...attributes,
      }),
    ),
  );
  return { id, values: { store: 'Quayside Market', [kind]: items } };
};

export const listStoredPaths = (phone, area) =>
  [...phone.device.files.filesByPath.keys()].filter(path =>
    path.startsWith(`${area}/`),
  );
