import { ServiceCalendar } from '../../src/domain/calendar/serviceCalendar.ts';
import { buildGazetteer } from '../../src/domain/language/gazetteer.ts';
import { createInterpreter } from '../../src/domain/language/interpreter.ts';
import { AddressIndex } from '../../src/domain/places/addressIndex.ts';
import { BuildingIndex } from '../../src/domain/places/buildingIndex.ts';
import { NearbySearch } from '../../src/domain/places/nearbySearch.ts';
import { createTestClock, FRIDAY_NOON } from '../testDoubles.ts';
import { buildTestBusNetwork } from './bus.ts';

export const AT_BEDOK = { lat: 1.3245, lng: 103.929 };

const STOPS = {
  84009: { name: 'Bedok Int', ...AT_BEDOK },
  81189: { name: 'Dakota Stn Exit B/Blk 60', lat: 1.3081, lng: 103.8885 },
  81181: { name: 'Dakota Stn Exit A/Blk 99', lat: 1.3086, lng: 103.8885 },
  '01229': { name: 'Bef Sultan Mque', lat: 1.3022, lng: 103.8585 },
  '09048': { name: 'Lucky Plaza', lat: 1.304, lng: 103.834 },
  44399: { name: 'Opp Blk 210', lat: 1.38, lng: 103.748 },
  22009: { name: 'Boon Lay Int', lat: 1.3395, lng: 103.7055 },
};

const PATTERNS = [
  { serviceNo: '30', stopCodes: ['84009', '81189', '22009'] },
  { serviceNo: '30', direction: 2, stopCodes: ['22009', '81181', '84009'] },
  { serviceNo: '10', stopCodes: ['81181', '01229', '44399'] },
  { serviceNo: '14', stopCodes: ['84009', '09048', '44399'] },
  { serviceNo: '14e', stopCodes: ['09048', '84009'] },
  { serviceNo: '2', stopCodes: ['01229', '22009'] },
];

function buildPlace(name, kind, lat, lng, overrides = {}) {
  return { name, kind, lat, lng, altNames: [], keywords: [], prominence: 0.4, ...overrides };
}

const NAMED_PLACES = [
  buildPlace('VivoCity', 'mall', 1.2644, 103.8222, { prominence: 0.9 }),
  buildPlace('Ang Mo Kio Avenue 10', 'road', 1.366, 103.855),
  buildPlace('Lorong 8 Toa Payoh', 'road', 1.339, 103.857),
  buildPlace('Bestway Building', 'building', 1.274, 103.847),
  buildPlace('Seminar Centre', 'building', 1.33, 103.78),
  buildPlace('Tuas', 'town', 1.32, 103.65, { nameZh: '大士', prominence: 0.8 }),
  buildPlace('The Village', 'building', 1.29, 103.77),
  buildPlace('Hotel Boss', 'building', 1.306, 103.86),
  buildPlace('Bethesda Chapel', 'landmark', 1.36, 103.89),
  buildPlace('Bethesda Chapel', 'landmark', 1.31, 103.76),
];

const SHOPS = [buildPlace('IKEA', undefined, 1.288, 103.806, { category: 'shop' })];

// prettier-ignore
const ADDRESSES = [
  { block: '465', road: 'Ang Mo Kio Avenue 10', postalCode: '560465', building: null, tenants: [], lat: 1.3665, lng: 103.857 },
  { block: '371', road: 'Beach Road', postalCode: '199597', building: 'City Gate', tenants: [], lat: 1.3023, lng: 103.8624 },
];

/** Builds the parser over every station, seven stops and a few places. */
export function buildTestLanguage(isoTime = FRIDAY_NOON) {
  const busNetwork = buildTestBusNetwork(PATTERNS, { stops: STOPS });
  const addresses = new AddressIndex(ADDRESSES, []);
  const buildings = new BuildingIndex(ADDRESSES);
  const places = {
    namedPlaces: NAMED_PLACES,
    nearby: new NearbySearch(SHOPS),
    findAddress: (text) => addresses.find(text) ?? buildings.find(text),
  };
  const gazetteer = buildGazetteer({ busNetwork, places });
  const interpreter = createInterpreter({
    gazetteer,
    busNetwork,
    places,
    calendar: new ServiceCalendar([{ date: '2027-02-06', name: 'Chinese New Year' }]),
    clock: createTestClock(isoTime),
  });
  const interpret = (text, context = {}) => interpreter.interpret(text, context);
  const getQuery = (text, context = {}) => interpret(text, context).query;
  return { gazetteer, parse: interpreter.parse, interpret, getQuery };
}
