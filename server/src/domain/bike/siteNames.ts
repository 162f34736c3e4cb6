import type { BicycleRack } from '../../feeds/dataMall/bicycleParking.ts';
import { toDisplayCase } from '../../lib/displayCase.ts';
import type { BilingualName } from '../../schemas/common.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import type { Places } from '../places/loadPlaces.ts';
import { STATIONS } from '../rail/stations.ts';

export interface NameSources {
  busNetwork: Pick<BusNetwork, 'findStop'>;
  places: Pick<Places, 'findAddress'>;
}

/** What tells the racks of one site apart: "_2", "_B_YB", " YB_1". YB is a yellow box. */
const RACK_SUFFIX = /(_([A-Z]|R?\d+R?))*([ _-]\(?YB.*|-\d+)?$/;

// Codes lose their leading zero in some rows.
const POSTAL_CODE = /^(\d{5,6})(?!\d)/;
const BUS_STOP = /^BUS STOP (\d{4,5})/;
const STATION = /^(.+) ([ML]RT)(?: (?:EXIT )?([A-Z])\d*| EXIT (\d+)| \d+)?$/;
const BLOCK = /^(.+) (?:BLOCK|BLK) (\d+[A-Z]?)$/;

const STATIONS_BY_NAME = new Map(STATIONS.map((station) => [station.name.toUpperCase(), station]));

function namePostalCode(
  postalCode: string,
  rackType: string,
  { places }: NameSources,
): BilingualName {
  const address = places.findAddress(postalCode)?.name;
  if (!rackType.includes('HDB')) return { name: address ?? `Singapore ${postalCode}` };
  // The last three digits of an HDB postal code are the block number, without its letter.
  return { name: `Blk ${address ?? `${Number(postalCode.slice(3))}, Singapore ${postalCode}`}` };
}

function nameBusStop(stopCode: string, { busNetwork }: NameSources): BilingualName {
  const stop = busNetwork.findStop(stopCode);
  if (!stop) return { name: `Bus stop ${stopCode}`, nameZh: `巴士站 ${stopCode}` };
  return { name: `${stop.name} bus stop`, nameZh: `${stop.name} 巴士站` };
}

function nameStation(stationName: string, system: string, exit?: string): BilingualName {
  const station = STATIONS_BY_NAME.get(stationName);
  const name = `${station?.name ?? toDisplayCase(stationName)} ${system}`;
  const nameZh = station && `${station.nameZh}${system === 'MRT' ? '地铁站' : '轻轨站'}`;
  if (!exit) return { name, nameZh };
  return { name: `${name} Exit ${exit}`, nameZh: nameZh && `${nameZh} ${exit} 出口` };
}

/** Turns a coded description, such as "560462-2" or "BUS STOP 49121", into the name of its site. */
export function getSiteName(
  { description, rackType }: Pick<BicycleRack, 'description' | 'rackType'>,
  sources: NameSources,
): BilingualName {
  const text = description.toUpperCase().replace(RACK_SUFFIX, '').replaceAll('_', ' ').trim();

  const [, postalCode] = POSTAL_CODE.exec(text) ?? [];
  if (postalCode) return namePostalCode(postalCode.padStart(6, '0'), rackType, sources);

  const [, stopCode] = BUS_STOP.exec(text) ?? [];
  if (stopCode) return nameBusStop(stopCode.padStart(5, '0'), sources);

  const [, stationName, system, exitLetter, exitNumber] = STATION.exec(text) ?? [];
  if (stationName && system) return nameStation(stationName, system, exitLetter ?? exitNumber);

  const [, road, block] = BLOCK.exec(text) ?? [];
  if (road && block) return { name: `Blk ${block} ${toDisplayCase(road)}` };

  const expandedText = text
    .replace(/ I?BI( \d)?$/, ' BUS INTERCHANGE')
    .replace(/ BT$/, ' BUS TERMINAL');
  return { name: toDisplayCase(expandedText || description) };
}
