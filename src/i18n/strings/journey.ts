import { defineStrings } from '../defineStrings';

export const journey = defineStrings({
  en: {
    title: 'Route',
  },
  zh: {
    title: '路线',
  },
});
