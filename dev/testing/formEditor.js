import { pressElement, renderApp } from './renderApp';
import TestPhone from './TestPhone';

export const createBuilderPhone = template =>
  TestPhone.createSignedIn({
    user: { rights: ['fillForms', 'buildForms'] },
    template,
  });

export const openTemplateList = async phone => {
  await renderApp(phone);
  await pressElement('Forms');
  await pressElement('Edit forms');
};

/** Opens the editor on a published template. Resolves to the TestPhone. */
export const openEditor = async template => {
  const phone = await createBuilderPhone(template);
  await openTemplateList(phone);
  await pressElement('Store visit');
  return phone;
};
