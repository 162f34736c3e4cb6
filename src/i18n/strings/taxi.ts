import { defineStrings } from '../defineStrings';

export const taxi = defineStrings({
  en: {
    title: 'Taxi stands',
    vacantTaxis_one: 'vacant taxi within {{radiusKm}} km',
    vacantTaxis_other: 'vacant taxis within {{radiusKm}} km',
    kinds: { stand: 'Stand {{code}}', stop: 'Stop {{code}}' },
    barrierFree: 'Barrier-free',
    source:
      'Taxis queue at a stand, but only pick up and drop off at a stop. Quote the code when you book. Data from the Land Transport Authority.',
  },
  zh: {
    title: '德士站',
    vacantTaxis_other: '辆空德士（{{radiusKm}} 公里内）',
    kinds: { stand: '德士站 {{code}}', stop: '上下车点 {{code}}' },
    barrierFree: '无障碍',
    source:
      '德士可以在德士站排队候客，在上下车点只能即停即走。叫车时可以报上编号。资料来自陆路交通管理局。',
  },
});
