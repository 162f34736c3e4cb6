import { defineStrings } from '../defineStrings';

export const map = defineStrings({
  en: {
    title: 'Map',
  },
  zh: {
    title: '地图',
  },
});
