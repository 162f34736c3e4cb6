// The NUS Internal Shuttle Bus in 2026, as listed by the open-source projects
// hewliyang/nus-nextbus-web and yuxuan-tokin/NUS-Shuttle-Experiment-Lab. It was not compared with
// the university's own timetable. Headways are rounded to whole minutes, and short bands are merged.
import { defineStops } from './defineStops.ts';
import type { ShuttleRoute } from './types.ts';

// prettier-ignore
const listStops = defineStops('nus', {
  'terminal': ['Kent Ridge Bus Terminal', 1.29443, 103.77, 'krb', 'kent ridge terminal', '肯特岗巴士总站'],
  'lt13': ['LT13', 1.29455, 103.77064, 'lt 13'],
  'ventus': ['Ventus', 1.29534, 103.77062, 'opp lt13'],
  'as5': ['AS5', 1.29362, 103.77148, 'as 5', 'fass', 'arts', '文学院'],
  'opp-nuss': ['Opp NUSS', 1.29321, 103.77262, 'nuss', 'guild house'],
  'biz2': ['BIZ2', 1.29322, 103.77507, 'biz 2', 'biz', 'business school', '商学院'],
  'opp-hssml': ['Opp HSSML', 1.2928, 103.77498, 'hssml', 'hon sui sen'],
  'com3': ['COM3', 1.29443, 103.77522, 'com 3', 'soc', 'computing', '计算机学院'],
  'tcoms': ['TCOMS', 1.29365, 103.7769],
  'opp-tcoms': ['Opp TCOMS', 1.29379, 103.77672],
  'pgp': ["Prince George's Park", 1.29177, 103.78042, 'pgp'],
  'pgp-foyer': ["Prince George's Park Foyer", 1.29099, 103.78115, 'pgpr', 'pgp foyer'],
  'kent-ridge-mrt': ['Kent Ridge MRT', 1.29482, 103.78441, 'kr mrt', 'kent ridge', '肯特岗地铁站', '肯特岗'],
  'opp-kent-ridge-mrt': ['Opp Kent Ridge MRT', 1.29496, 103.78456, 'opp kr mrt'],
  'lt27': ['LT27', 1.29742, 103.78094, 'lt 27', 'science', '理学院'],
  's17': ['S17', 1.29752, 103.78073, 's 17'],
  'university-hall': ['University Hall', 1.29713, 103.77882, 'uhall', 'u hall'],
  'opp-university-hall': ['Opp University Hall', 1.29757, 103.77809, 'opp uhall'],
  'health-centre': ['University Health Centre', 1.29891, 103.7761, 'uhc'],
  'opp-health-centre': ['Opp University Health Centre', 1.29879, 103.77561, 'opp uhc'],
  'yih': ['Yusof Ishak House', 1.29889, 103.77438, 'yih'],
  'opp-yih': ['Opp Yusof Ishak House', 1.2989, 103.77412, 'opp yih'],
  'central-library': ['Central Library', 1.29654, 103.77257, 'clb', '中央图书馆'],
  'information-technology': ['Information Technology', 1.2972, 103.77269, 'opp clb', 'opp central library'],
  'museum': ['Museum', 1.30108, 103.77369, 'nus museum', 'ucc'],
  'utown': ['University Town', 1.30388, 103.77462, 'utown', 'u town', '大学城'],
  'raffles-hall': ['Raffles Hall', 1.30095, 103.7727],
  'kent-vale': ['Kent Vale', 1.3019, 103.76946],
  'opp-sde3': ['Opp SDE3', 1.2978, 103.7696, 'sde3', 'sde 3', 'sde'],
  'japanese-primary-school': ['The Japanese Primary School', 1.30077, 103.7699, 'japanese primary school'],
  'college-green': ['College Green', 1.32334, 103.81628],
  'oei-tiong-ham': ['Oei Tiong Ham Building', 1.3198, 103.81777, 'oei tiong ham', 'bukit timah campus', 'btc'],
  'botanic-gardens-mrt': ['Botanic Gardens MRT', 1.32261, 103.81591, 'botanic gardens', '植物园地铁站'],
});

function defineRoute(
  id: string,
  color: string,
  service: Pick<ShuttleRoute, 'stops' | 'timetables'>,
): ShuttleRoute {
  return { id, campus: 'nus', name: id, aliases: [], color, ...service };
}

// prettier-ignore
export const NUS_ROUTES: ShuttleRoute[] = [
  defineRoute('A1', '#C62828', {
    stops: listStops('terminal', 'lt13', 'as5', 'biz2', 'opp-tcoms', 'pgp', 'kent-ridge-mrt', 'lt27', 'university-hall', 'opp-health-centre', 'yih', 'central-library', 'terminal'),
    timetables: {
      weekday: { firstBus: '0715', lastBus: '2300', headways: [['0715', 9], ['0800', 5], ['0845', 11], ['0905', 6], ['0945', 9], ['1115', 7], ['1415', 9], ['1715', 6], ['1930', 15]] },
      saturday: { firstBus: '0715', lastBus: '2300' },
      sunday: { firstBus: '0907', lastBus: '2300' },
    },
  }),
  defineRoute('A2', '#8A6D00', {
    stops: listStops('terminal', 'information-technology', 'opp-yih', 'museum', 'health-centre', 'opp-university-hall', 's17', 'opp-kent-ridge-mrt', 'pgp-foyer', 'tcoms', 'opp-hssml', 'opp-nuss', 'ventus', 'terminal'),
    timetables: {
      weekday: { firstBus: '0715', lastBus: '2300', headways: [['0715', 7], ['1000', 10], ['1115', 7], ['1400', 9], ['1700', 7], ['1930', 15]] },
      saturday: { firstBus: '0715', lastBus: '2300' },
      sunday: { firstBus: '0900', lastBus: '2300' },
    },
  }),
  defineRoute('D1', '#B8337A', {
    stops: listStops('com3', 'opp-hssml', 'opp-nuss', 'ventus', 'information-technology', 'opp-yih', 'museum', 'utown', 'yih', 'central-library', 'lt13', 'as5', 'biz2', 'com3'),
    timetables: {
      weekday: { firstBus: '0715', lastBus: '2300', headways: [['0715', 9], ['0800', 7], ['1930', 15]] },
      saturday: { firstBus: '0720', lastBus: '2300' },
      sunday: { firstBus: '0910', lastBus: '2300' },
    },
  }),
  defineRoute('D2', '#7B3FB5', {
    stops: listStops('com3', 'opp-tcoms', 'pgp', 'kent-ridge-mrt', 'lt27', 'university-hall', 'opp-health-centre', 'museum', 'utown', 'health-centre', 'opp-university-hall', 's17', 'opp-kent-ridge-mrt', 'pgp-foyer', 'tcoms', 'com3'),
    timetables: {
      weekday: { firstBus: '0715', lastBus: '2300', headways: [['0715', 6], ['1000', 9], ['1115', 6], ['1400', 7], ['1600', 10], ['1700', 6], ['1800', 7], ['1930', 14], ['2030', 12], ['2200', 15]] },
      saturday: { firstBus: '0715', lastBus: '2300' },
      sunday: { firstBus: '0900', lastBus: '2300' },
    },
  }),
  defineRoute('K', '#1F66B0', {
    stops: listStops('pgp', 'kent-ridge-mrt', 'lt27', 'university-hall', 'opp-health-centre', 'yih', 'central-library', 'opp-sde3', 'japanese-primary-school', 'kent-vale', 'museum', 'health-centre', 'opp-university-hall', 's17', 'opp-kent-ridge-mrt', 'pgp-foyer'),
    timetables: {
      weekday: { firstBus: '0704', lastBus: '2304', headways: [['0704', 40]] },
      saturday: { firstBus: '0704', lastBus: '1944' },
    },
  }),
  defineRoute('P', '#666B75', {
    stops: listStops('kent-vale', 'college-green', 'oei-tiong-ham', 'botanic-gardens-mrt', 'kent-ridge-mrt', 'opp-health-centre', 'utown', 'kent-vale'),
    timetables: { weekday: { firstBus: '0820', lastBus: '1725' } },
  }),
  defineRoute('R1', '#B85300', {
    stops: listStops('kent-vale', 'museum', 'utown', 'yih', 'central-library', 'lt13', 'as5', 'biz2', 'pgp'),
    timetables: { weekday: { firstBus: '0740', lastBus: '1930', headways: [['0740', 20], ['1740', 25], ['1830', 20]] } },
  }),
  defineRoute('R2', '#1B7A43', {
    stops: listStops('pgp', 'opp-hssml', 'opp-nuss', 'ventus', 'information-technology', 'opp-yih', 'utown', 'raffles-hall', 'kent-vale'),
    timetables: { weekday: { firstBus: '0820', lastBus: '1930', headways: [['0820', 20], ['1800', 30], ['1830', 20]] } },
  }),
];
