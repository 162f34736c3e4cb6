import { defineStrings } from '../defineStrings';

export const ads = defineStrings({
  en: {
    label: 'Ad',
  },
  zh: {
    label: '广告',
  },
});
