import { randomBytes } from 'node:crypto';
import { v4 as generateUuid } from 'uuid';
import { buildField } from './builders';
import TestPhone from './TestPhone';

/** A signed-in phone whose template has the fields `store`, `photo` and `video`. */
export const createMediaPhone = () =>
  TestPhone.createSignedIn({
    template: {
      fields: [
        buildField('store', 'text', { label: 'Store' }),
        buildField('photo', 'photo', { label: 'Shelf photos' }),
        buildField('video', 'video', { label: 'Aisle video' }),
      ],
    },
  });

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
