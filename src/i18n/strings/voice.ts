import { defineStrings } from '../defineStrings';

export const voice = defineStrings({
  en: {
    start: 'Ask by voice',
  },
  zh: {
    start: '语音提问',
  },
});
