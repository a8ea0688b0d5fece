import { expect } from '@playwright/test';

export const PHOTO_FORM_FIELDS = [
  { id: 'store', type: 'text', label: 'Store' },
  { id: 'photos', type: 'photo', label: 'Shelf photos' },
];

/** Submits the form of PHOTO_FORM_FIELDS with `images`, a list of Buffers, from the gallery. */
export const submitPhotoRecord = async (home, { store, images }) => {
  const form = await home.startForm('Store visit');
  await form.fillAnswers({ Store: store });

  const fileChooser = form.page.waitForEvent('filechooser');
  await form.getButton('Gallery').click();
  await (
    await fileChooser
  ).setFiles(
    images.map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  await expect(form.getQuestion('photos').locator('img')).toHaveCount(
    images.length,
  );
  return form.submitForm();
};
