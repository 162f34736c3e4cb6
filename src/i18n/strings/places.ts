import { defineStrings } from '../defineStrings';

export const places = defineStrings({
  en: {
    title: 'Places',
  },
  zh: {
    title: '地点',
  },
});
