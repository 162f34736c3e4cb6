import { getStation } from '../src/domain/rail/stations.ts';
import { routeCardSchema } from '../src/schemas/journey.ts';
import { expectValidRoute } from './routeChecks.ts';

export const BEDOK_BLOCK = { name: 'Blk 201', lat: 1.326, lng: 103.9295 };
export const CHANGI_VILLAGE = { name: 'Changi Village', lat: 1.3893, lng: 103.9876 };

export function getLocation(stationCode) {
  const { name, nameZh, lat, lng } = getStation(stationCode);
  return { name, nameZh, lat, lng };
}

export const [BUGIS, BEDOK, DAKOTA, BISHAN] = ['EW12', 'EW5', 'CC8', 'NS17'].map(getLocation);

/** Returns functions that ask `server` and validate the route of each answer. */
export function createRouteClient(server) {
  function readAnswer({ text, cards, clarification }) {
    const route = cards[0] && routeCardSchema.parse(cards[0]).payload;
    if (route) expectValidRoute(route, server.services);
    const option = route?.options[0];
    const rides = option?.legs.filter(({ mode }) => mode !== 'walk');
    return { text, clarification, route, option, rides };
  }

  async function ask(text, fields?) {
    return readAnswer(await server.ask(text, fields));
  }

  async function askRoute(from, to, slots = {}) {
    return readAnswer(await server.askQuery({ intent: 'route', from, to, ...slots }));
  }

  return { ask, askRoute };
}
