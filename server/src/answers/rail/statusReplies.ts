import type { Localized } from '../answer.ts';

interface IncidentPhrases {
  line: string;
  isDisrupted: boolean;
  /** The result of `between` or `atStation`, or empty. */
  segment: string;
  towards?: string;
  delayMin: number | null;
}

const en = {
  allNormal: 'All MRT and LRT lines are running normally.',
  normal: (lines: string, lineCount: number): string =>
    `The ${lines} ${lineCount > 1 ? 'are' : 'is'} running normally.`,
  openLinesNormal: 'Some lines are closed now, and no delays are reported on the others.',
  lastTrainsSoon: "It's late, so check the last train from your station.",
  between: (from: string, to: string): string => ` between ${from} and ${to}`,
  atStation: (station: string): string => ` at ${station}`,
  incident: ({ line, isDisrupted, segment, towards, delayMin }: IncidentPhrases): string =>
    `The ${line} is ${isDisrupted ? 'disrupted' : 'delayed'}${segment}` +
    (towards ? ` towards ${towards}` : '') +
    (delayMin ? `, so allow about ${delayMin} more minutes.` : '.'),
  freeBuses: 'Free buses are running.',
  notice: (lines: string): string =>
    `No delays are reported, but do check the service notice for the ${lines}.`,
  closed: (lines: string, lineCount: number): string =>
    `The ${lines} ${lineCount > 1 ? 'are' : 'is'} closed now.`,
  allClosed: 'The MRT and LRT are closed now.',
  opening: (timeAndDay: string): string => `Trains start at ${timeAndDay}.`,
  unknown: "I can't get live train status right now, so I can't tell if there are delays.",
  lastSeenNormal: (time: string): string => `None were reported as of ${time}.`,
  unattributed: "LTA is reporting a train disruption but hasn't said which line yet.",
};

export const STATUS_REPLIES: Localized<typeof en> = {
  en,
  zh: {
    allNormal: '所有地铁和轻轨都正常运行。',
    normal: (lines) => `${lines}正常运行。`,
    openLinesNormal: '部分路线不在服务时间内，其余路线没有延误通报。',
    lastTrainsSoon: '时间不早了，记得查一下你那一站的末班车。',
    between: (from, to) => `${from}至${to}之间`,
    atStation: (station) => `${station}站`,
    incident: ({ line, isDisrupted, segment, towards, delayMin }) =>
      `${line}${segment}${towards ? `往${towards}方向` : ''}${isDisrupted ? '服务受阻' : '有延误'}` +
      (delayMin ? `，请多预留约 ${delayMin} 分钟。` : '。'),
    freeBuses: '现在有免费巴士可搭。',
    notice: (lines) => `目前没有延误通报，不过请留意${lines}的服务通告。`,
    closed: (lines) => `${lines}现在不在服务时间内。`,
    allClosed: '地铁和轻轨都已经收车了。',
    opening: (timeAndDay) => `${timeAndDay} 开始有车。`,
    unknown: '暂时拿不到实时地铁状况，不确定有没有延误。',
    lastSeenNormal: (time) => `截至 ${time} 没有延误通报。`,
    unattributed: '陆交局通报有地铁服务受阻，但还没说是哪条线。',
  },
};
