import { defineStrings } from '../defineStrings';

export const checkpoint = defineStrings({
  en: {
    title: 'Checkpoints',
  },
  zh: {
    title: '关卡',
  },
});
