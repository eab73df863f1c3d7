// Hermes has no Intl.PluralRules, without which i18next applies English plural rules everywhere.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { appendTopicParticle } from './koreanParticles';
import { resolveLanguage, type Language } from './languages';
import { en } from './locales/en';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { zh } from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const NAMESPACES = Object.keys(en) as (keyof typeof en)[];

export function getDeviceLanguage(): Language {
  return resolveLanguage(getLocales().map((locale) => locale.languageCode));
}

export const i18n = i18next;

void i18n.use(initReactI18next).init({
  resources: { ko, en, ja, zh },
  lng: getDeviceLanguage(),
  fallbackLng: 'ko',
  ns: NAMESPACES,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
});

// Korean texts write `{{name, topic}}`.
i18n.services.formatter?.add('topic', appendTopicParticle);

export function getLanguage(): Language {
  return resolveLanguage([i18n.language]);
}
