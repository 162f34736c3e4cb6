import type { ApproachTraffic, CheckpointConditions } from '../../schemas/checkpoint.ts';
import type { CheckpointId } from '../../schemas/common.ts';
import type { Localized } from '../answer.ts';

const NAMES: Localized<Record<CheckpointId, string>> = {
  en: { woodlands: 'Woodlands', tuas: 'Tuas' },
  zh: { woodlands: '兀兰', tuas: '大士' },
};

const TRAFFIC: Localized<Record<ApproachTraffic, string>> = {
  en: { clear: 'clear', slow: 'slow', jammed: 'jammed', unknown: 'unreported' },
  zh: { clear: '畅通', slow: '行车缓慢', jammed: '塞车', unknown: '路况不明' },
};

const en = {
  unavailable: "I can't get checkpoint conditions right now. Try again in a few minutes.",
  trafficUnknown: "I can't get traffic speeds for the approach right now.",
  approach: ({ id, expressway, traffic }: CheckpointConditions): string =>
    `${TRAFFIC.en[traffic]} on the ${expressway} into ${NAMES.en[id]}`,
  traffic: (approaches: string[]): string =>
    `Traffic towards Johor is ${approaches.join(' and ')}.`,
  seeCameras: "Waiting times aren't published, so check the cameras for the queue.",
  noCameras: "Waiting times aren't published, and I can't reach the cameras.",
};

export const CHECKPOINT_REPLIES: Localized<typeof en> = {
  en,
  zh: {
    unavailable: '暂时拿不到关卡的情况，请过几分钟再试。',
    trafficUnknown: '暂时拿不到关卡前的车速资料。',
    approach: ({ id, expressway, traffic }) =>
      `${NAMES.zh[id]}关卡前的 ${expressway} ${TRAFFIC.zh[traffic]}`,
    traffic: (approaches) => `往柔佛方向，${approaches.join('，')}。`,
    seeCameras: '官方没有公布通关等候时间，车龙多长请看摄像头画面。',
    noCameras: '官方没有公布通关等候时间，摄像头画面也暂时看不到。',
  },
};
