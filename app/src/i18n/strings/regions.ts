import { defineStrings } from '../defineStrings';

export const regions = defineStrings({ en: {}, ko: {} });
