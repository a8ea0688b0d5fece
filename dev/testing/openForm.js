import { selectDrafts } from '../../src/store/queueSlice';
import { pressElement, renderApp } from './renderApp';
import TestPhone from './TestPhone';

/** Renders the app with a new form of `fields` open, and resolves to its TestPhone. */
export const openForm = async fields => {
  const phone = await TestPhone.createSignedIn({ template: { fields } });
  await renderApp(phone);
  await pressElement('Forms');
  await pressElement(/^Store visit/);
  return phone;
};

export const getDraftValues = phone =>
  phone.selectState(selectDrafts)[0]?.values;
