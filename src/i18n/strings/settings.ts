import { defineStrings } from '../defineStrings';

export const settings = defineStrings({
  en: {
    title: 'Settings',
    aboutTitle: 'About Sampai',
  },
  zh: {
    title: '设置',
    aboutTitle: '关于到啦',
  },
});
