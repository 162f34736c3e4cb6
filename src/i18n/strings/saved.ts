import { defineStrings } from '../defineStrings';

export const saved = defineStrings({
  en: {
    title: 'Saved',
    placeTitle: 'Place',
    bookmarkTitle: 'Bookmark',
  },
  zh: {
    title: '收藏',
    placeTitle: '地点',
    bookmarkTitle: '收藏的车站',
  },
});
