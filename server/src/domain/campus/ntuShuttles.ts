// The NTU campus shuttles in 2026, as listed by the open-source project ziyangchua02/ntubusapp. It
// was not compared with the university's own timetable. Each headway is the middle of the off-peak
// range, rounded up. The peak hours and the last buses are not known.
import { defineStops } from './defineStops.ts';
import type { ShuttleRoute, ShuttleTimetable } from './types.ts';

// prettier-ignore
const listStops = defineStops('ntu', {
  'pioneer-mrt': ['Pioneer MRT Exit B', 1.33778, 103.69733, 'pioneer', 'pioneer mrt', '先驱地铁站', '先驱'],
  'hall-1': ['Hall 1', 1.34573, 103.68779, '第一宿舍'],
  'hall-2': ['Hall 2', 1.34884, 103.68559, 'canteen 2', 'can 2', '第二宿舍'],
  'opp-hall-2': ['Opp Hall 2', 1.34903, 103.6856],
  'opp-hall-3': ['Opp Halls 3 and 16', 1.35032, 103.68067, 'hall 3', 'hall 16'],
  'hall-4': ['Hall 4', 1.34374, 103.68699, '第四宿舍'],
  'opp-hall-4': ['Opp Hall 4', 1.34364, 103.68692],
  'hall-5': ['Hall 5', 1.34414, 103.68753, '第五宿舍'],
  'hall-6': ['Hall 6', 1.34732, 103.68658, '第六宿舍'],
  'hall-8': ['Halls 8 and 9', 1.35147, 103.68571, 'hall 8', 'hall 9'],
  'adm': ['ADM', 1.35112, 103.6858, 'opp hall 8', 'art design and media'],
  'hall-11': ['Hall 11', 1.35588, 103.6863],
  'opp-hall-11': ['Opp Hall 11', 1.35445, 103.68712],
  'hall-12': ['Hall 12', 1.35183, 103.6806, 'hall 13'],
  'opp-hall-14': ['Opp Halls 14 and 15', 1.35326, 103.68192, 'hall 14', 'hall 15'],
  'nanyang-crescent-halls': ['Nanyang Crescent Halls', 1.35479, 103.68408, 'nanyang crescent', 'tamarind'],
  'opp-saraca-hall': ['Opp Saraca Hall', 1.35513, 103.68453, 'saraca', 'saraca hall'],
  'lee-wee-nam-library': ['Lee Wee Nam Library', 1.34776, 103.68027, 'lee wee nam', 'lwn', 'north spine', '李伟南图书馆'],
  'nie': ['NIE Blk 2', 1.34798, 103.68038, 'nie', 'opp lwn', '国立教育学院'],
  'sbs': ['School of Biological Sciences', 1.3446, 103.67874, 'sbs', 'biological sciences'],
  'opp-cee': ['Opp CEE', 1.34585, 103.67843, 'cee'],
  'wkwsci': ['WKWSCI', 1.34209, 103.67927, 'wkw', 'wee kim wee'],
  'opp-wkwsci': ['Opp WKWSCI', 1.34201, 103.67908, 'opp wkw'],
  'spms': ['SPMS', 1.34012, 103.68177],
  'opp-spms': ['Opp SPMS', 1.3418, 103.68123, 'south spine'],
  'wee-cho-yaw-plaza': ['Wee Cho Yaw Plaza', 1.34116, 103.68365, 'gaia', 'nbs', 'academic building south'],
  'opp-yunnan-garden': ['Opp Yunnan Garden', 1.34149, 103.68423, 'yunnan garden', '云南园'],
  'health-service': ['University Health Service', 1.34571, 103.68294, 'uhs'],
  'tct-lecture-theatre': ['TCT Lecture Theatre', 1.34489, 103.68159, 'tct', 'tct lt', 'tan chin tuan'],
});

function defineTimetable(firstBus: string, headwayMinutes: number): ShuttleTimetable {
  return { firstBus, headways: [[firstBus, headwayMinutes]] };
}

const LOOP_TIMETABLES = {
  weekday: defineTimetable('0800', 12),
  saturday: defineTimetable('0800', 23),
  sunday: defineTimetable('0800', 23),
};

// prettier-ignore
export const NTU_ROUTES: ShuttleRoute[] = [
  {
    id: 'CL-R',
    campus: 'ntu',
    name: 'Campus Loop Red',
    nameZh: '红线',
    aliases: ['red', 'red loop', 'red line', 'campus red', '红色'],
    color: '#CC3333',
    stops: listStops('hall-11', 'nanyang-crescent-halls', 'hall-12', 'lee-wee-nam-library', 'sbs', 'wkwsci', 'spms', 'wee-cho-yaw-plaza', 'hall-4', 'hall-1', 'hall-2', 'hall-8', 'hall-11'),
    timetables: LOOP_TIMETABLES,
  },
  {
    id: 'CL-B',
    campus: 'ntu',
    name: 'Campus Loop Blue',
    nameZh: '蓝线',
    aliases: ['blue', 'blue loop', 'blue line', 'campus blue', '蓝色'],
    color: '#2B66D1',
    stops: listStops('nie', 'opp-hall-3', 'opp-hall-14', 'opp-saraca-hall', 'opp-hall-11', 'adm', 'hall-6', 'opp-hall-4', 'opp-yunnan-garden', 'opp-spms', 'opp-wkwsci', 'opp-cee', 'nie'),
    timetables: LOOP_TIMETABLES,
  },
  {
    id: 'CR',
    campus: 'ntu',
    name: 'Campus Rider',
    aliases: ['rider', 'green', 'campus green', '绿线', '绿色'],
    color: '#1B7A43',
    stops: listStops('pioneer-mrt', 'hall-1', 'hall-2', 'health-service', 'tct-lecture-theatre', 'opp-hall-2', 'pioneer-mrt'),
    timetables: { weekday: defineTimetable('0730', 13) },
  },
  {
    id: 'CWR',
    campus: 'ntu',
    name: 'Campus Weekend Rider',
    aliases: ['weekend rider', 'brown', 'campus brown', '棕线', '棕色'],
    color: '#8A5A3C',
    stops: listStops('pioneer-mrt', 'hall-1', 'hall-2', 'health-service', 'tct-lecture-theatre', 'adm', 'lee-wee-nam-library', 'sbs', 'wkwsci', 'spms', 'wee-cho-yaw-plaza', 'hall-4', 'hall-5', 'pioneer-mrt'),
    timetables: { saturday: defineTimetable('0730', 23), sunday: defineTimetable('0730', 23) },
  },
];
