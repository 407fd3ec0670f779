import type { Language } from '@jipkkachi/core';

interface Strings {
  [key: string]: string | Strings;
}

/**
 * Holds Korean to the same keys as English. That includes `_one`: Hermes has
 * no plural rules, so there i18next asks every language for `_one` at 1.
 */
export const defineStrings = <English extends Strings>(strings: {
  en: English;
  ko: NoInfer<English>;
}): Record<Language, English> => strings;
