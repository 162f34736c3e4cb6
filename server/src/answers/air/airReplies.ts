import type { AirAdvice, AirBandName, AirIndex, AirMeasure } from '../../schemas/air.ts';
import type { Localized } from '../answer.ts';

const MEASURE_NAMES: Localized<Record<AirMeasure, string>> = {
  en: { psi: '24-hour PSI', pm25: '1-hour PM2.5' },
  zh: { psi: '24 小时 PSI', pm25: '1 小时 PM2.5' },
};

const BAND_NAMES: Localized<Record<AirBandName, string>> = {
  en: {
    good: 'good',
    moderate: 'moderate',
    unhealthy: 'unhealthy',
    veryUnhealthy: 'very unhealthy',
    hazardous: 'hazardous',
    normal: 'normal',
    elevated: 'elevated',
    high: 'high',
    veryHigh: 'very high',
  },
  zh: {
    good: '良好',
    moderate: '适中',
    unhealthy: '不健康',
    veryUnhealthy: '非常不健康',
    hazardous: '危险',
    normal: '正常',
    elevated: '偏高',
    high: '高',
    veryHigh: '非常高',
  },
};

function formatValue({ measure, selected }: AirIndex): string {
  return measure === 'pm25' ? `${selected.value} µg/m³` : String(selected.value);
}

const en = {
  unavailable: "I can't get air quality readings right now. Try again in a few minutes.",
  inRegion: (index: AirIndex, region: string): string =>
    `The ${MEASURE_NAMES.en[index.measure]} in ${region} is ${BAND_NAMES.en[index.selected.band]} at ${formatValue(index)}`,
  islandHighest: (index: AirIndex, region: string): string =>
    `The highest ${MEASURE_NAMES.en[index.measure]} is ${formatValue(index)} (${BAND_NAMES.en[index.selected.band]}) in ${region}`,
  readings: (reading: string, other?: AirIndex): string =>
    other
      ? `${reading}, and the ${MEASURE_NAMES.en[other.measure]} is ${BAND_NAMES.en[other.selected.band]}.`
      : `${reading}.`,
  advice: {
    normal: 'Outdoor activities can go ahead as usual.',
    reduceExertion: 'Cut down on strenuous outdoor activity.',
    avoidExertion: 'Avoid strenuous outdoor activity.',
    stayIndoors: 'Stay indoors as much as you can.',
  } satisfies Record<AirAdvice, string>,
};

export const AIR_REPLIES: Localized<typeof en> = {
  en,
  zh: {
    unavailable: '暂时拿不到空气质量读数，请过几分钟再试。',
    inRegion: (index, region) =>
      `${region}的 ${MEASURE_NAMES.zh[index.measure]} 是 ${formatValue(index)}（${BAND_NAMES.zh[index.selected.band]}）`,
    islandHighest: (index, region) =>
      `全岛的 ${MEASURE_NAMES.zh[index.measure]} 最高是${region}的 ${formatValue(index)}（${BAND_NAMES.zh[index.selected.band]}）`,
    readings: (reading, other) =>
      other
        ? `${reading}，${MEASURE_NAMES.zh[other.measure]} ${BAND_NAMES.zh[other.selected.band]}。`
        : `${reading}。`,
    advice: {
      normal: '可以照常进行户外活动。',
      reduceExertion: '请减少剧烈的户外活动。',
      avoidExertion: '请避免剧烈的户外活动。',
      stayIndoors: '请尽量留在室内。',
    },
  },
};
