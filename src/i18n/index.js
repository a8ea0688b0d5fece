import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

export default i18next;
