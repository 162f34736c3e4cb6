import { defineStrings } from '../defineStrings';

export const rail = defineStrings({
  en: {
    statusTitle: 'Train status',
    stationTitle: 'Station',
  },
  zh: {
    statusTitle: '地铁运行状况',
    stationTitle: '地铁站',
  },
});
