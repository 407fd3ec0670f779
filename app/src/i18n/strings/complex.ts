import { defineStrings } from '../defineStrings';

export const complex = defineStrings({ en: {}, ko: {} });
