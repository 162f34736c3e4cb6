import { defineStrings } from '../defineStrings';

export const mascot = defineStrings({
  en: {
    name: 'Ding',
  },
  zh: {
    name: '叮叮',
  },
});
