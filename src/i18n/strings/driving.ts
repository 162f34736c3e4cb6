import { defineStrings } from '../defineStrings';

export const driving = defineStrings({
  en: {
    title: 'Drive',
  },
  zh: {
    title: '驾车',
  },
});
