import { defineStrings } from '../defineStrings';

export const travelCard = defineStrings({
  en: {
    title: 'Card balance',
  },
  zh: {
    title: '交通卡余额',
  },
});
