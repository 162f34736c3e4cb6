import { defineStrings } from '../defineStrings';

export const bike = defineStrings({
  en: {
    title: 'Bicycle parking',
    lotCount_one: '{{count}} lot',
    lotCount_other: '{{count}} lots',
    racks: 'Racks',
    yellowBox: 'Yellow box',
    sheltered: 'Sheltered',
    partlySheltered: '{{lotCount}} sheltered',
    source:
      'Counts are all lots, not free ones. A yellow box is a painted space with no rack to lock to. Data from the Land Transport Authority.',
  },
  zh: {
    title: '脚踏车停放处',
    lotCount_other: '{{count}} 个车位',
    racks: '停车架',
    yellowBox: '黄格',
    sheltered: '有盖',
    partlySheltered: '{{lotCount}} 个有盖',
    source:
      '数字是车位总数，不是空位。黄格是地上画的停放区，没有可以上锁的停车架。资料来自陆路交通管理局。',
  },
});
