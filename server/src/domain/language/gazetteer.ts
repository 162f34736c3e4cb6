import { Gazetteer } from '../../nlu/gazetteer/gazetteer.ts';
import type { GazetteerEntry } from '../../nlu/gazetteer/types.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import { SHUTTLE_STOPS } from '../campus/shuttleTable.ts';
import type { Places } from '../places/loadPlaces.ts';
import { STATIONS } from '../rail/stations.ts';

/** A station outranks the town or road that shares its name, so that fares are exact. */
const PROMINENCE = { station: 1.05, interchange: 0.6, shuttleStop: 0.35, stop: 0.3 };

interface GazetteerSources {
  busNetwork: BusNetwork;
  places: Pick<Places, 'namedPlaces' | 'findAddress'>;
}

export function listStopEntries(busNetwork: BusNetwork): GazetteerEntry[] {
  return busNetwork.stops.map(({ roadName, ...stop }) => ({
    ...stop,
    kind: 'stop',
    altNames: [stop.code],
    prominence: stop.name.endsWith(' Int') ? PROMINENCE.interchange : PROMINENCE.stop,
    address: roadName,
    serviceNos: busNetwork.listServiceNos(stop.code),
  }));
}

function listStationEntries(): GazetteerEntry[] {
  return STATIONS.map((station) => ({
    ...station,
    kind: 'station',
    altNames: [...station.codes, `${station.name} Station`],
    prominence: PROMINENCE.station,
  }));
}

function listShuttleStopEntries(): GazetteerEntry[] {
  return SHUTTLE_STOPS.map((stop) => ({
    ...stop,
    kind: 'shuttleStop',
    altNames: stop.aliases,
    prominence: PROMINENCE.shuttleStop,
  }));
}

export function buildGazetteer({ busNetwork, places }: GazetteerSources): Gazetteer {
  const entries = [
    ...listStationEntries(),
    ...places.namedPlaces,
    ...listStopEntries(busNetwork),
    ...listShuttleStopEntries(),
  ];
  return new Gazetteer(entries, places.findAddress);
}
