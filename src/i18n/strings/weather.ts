import { defineStrings } from '../defineStrings';

export const weather = defineStrings({
  en: {
    weatherTitle: 'Weather',
    airTitle: 'Air quality',
  },
  zh: {
    weatherTitle: '天气',
    airTitle: '空气质量',
  },
});
