// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Hebrew, Arabic and their neighbours in Unicode, and their presentation forms.
export const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/**
 * Keeps a right-to-left `value` from reordering the sentence that it is inserted into. The
 * left-to-right mark is for renderers that take a sentence's direction from inside an isolate.
 */
function isolateRightToLeftText(value: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(value) ? `\u200E\u2068${value}\u2069` : value;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escape: isolateRightToLeftText },
});
