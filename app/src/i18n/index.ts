import { formatCount, type Language } from '@jipkkachi/core';
import i18next, { type i18n } from 'i18next';
import { common } from './strings/common';
import { complex } from './strings/complex';
import { favorites } from './strings/favorites';
import { inbox } from './strings/inbox';
import { regions } from './strings/regions';
import { report } from './strings/report';
import { settings } from './strings/settings';
import { welcome } from './strings/welcome';

const resourcesOf = (language: Language) => ({
  translation: {
    common: common[language],
    complex: complex[language],
    favorites: favorites[language],
    inbox: inbox[language],
    regions: regions[language],
    report: report[language],
    settings: settings[language],
    welcome: welcome[language],
  },
});

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: ReturnType<typeof resourcesOf>;
  }
}

export function startI18n(language: Language): i18n {
  void i18next.init({
    lng: language,
    resources: { [language]: resourcesOf(language) },
    initAsync: false,
    // Strings end up in <Text>, never in markup.
    interpolation: { escapeValue: false },
  });
  i18next.services.formatter?.add('grouped', formatCount);
  return i18next;
}
