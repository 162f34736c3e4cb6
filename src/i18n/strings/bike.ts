import { defineStrings } from '../defineStrings';

export const bike = defineStrings({
  en: {
    title: 'Bicycle parking',
  },
  zh: {
    title: '脚踏车停放处',
  },
});
