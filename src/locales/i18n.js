import { createInstance } from 'i18next';

import en from '#locales/en/index';
import ur from '#locales/ur/index';
import { hasUrdu } from '#rules/text';

const FIRST_LETTER = /[\p{L}\u200E]/u;

// A paragraph runs the way of its first letter, which is the wrong way when a sentence starts
// with an amount or a name in the other script.
const sentenceDirection = {
  type: 'postProcessor',
  name: 'sentenceDirection',
  process(text, key, { lng }) {
    const startsInUrdu = hasUrdu(FIRST_LETTER.exec(text)?.[0] ?? '');
    if (lng === 'ur' && hasUrdu(text) && !startsInUrdu) return `\u200F${text}`;
    if (lng === 'en' && startsInUrdu) return `\u200E${text}`;
    return text;
  },
};

const i18n = createInstance().use(sentenceDirection);

i18n.init({
  resources: { en: { translation: en }, ur: { translation: ur } },
  lng: 'en',
  initAsync: false,
  // Text is escaped where it becomes HTML, not before.
  interpolation: { escapeValue: false },
  postProcess: sentenceDirection.name,
});

export default i18n;
