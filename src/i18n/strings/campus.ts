import { defineStrings } from '../defineStrings';

export const campus = defineStrings({
  en: {
    title: 'Campus shuttle',
  },
  zh: {
    title: '校园巴士',
  },
});
