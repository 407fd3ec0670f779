import { defineStrings } from '../defineStrings';

export const welcome = defineStrings({ en: {}, ko: {} });
