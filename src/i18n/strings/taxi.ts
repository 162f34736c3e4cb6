import { defineStrings } from '../defineStrings';

export const taxi = defineStrings({
  en: {
    title: 'Taxi stands',
  },
  zh: {
    title: '德士站',
  },
});
