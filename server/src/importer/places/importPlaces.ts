import { saveAddresses, savePlaces } from '../../domain/places/placeRepository.ts';
import type { Place } from '../../domain/places/types.ts';
import { STATIONS } from '../../domain/rail/stations.ts';
import type { ImportContext } from '../importContext.ts';
import { readAddresses } from './addresses.ts';
import { addChineseNames } from './chineseNames.ts';
import { omitMappedMalls, readCsvPlaces } from './csvPlaces.ts';
import { mergeHawkerCentres, readHawkerCentres } from './hawkerCentres.ts';
import { mergePlaces } from './mergePlaces.ts';
import { readOsmFeatures } from './osmFeatures.ts';
import { listOsmPlaces } from './osmPlaces.ts';
import { addAddresses } from './placeAddresses.ts';
import { WELL_KNOWN_PLACES } from './wellKnownPlaces.ts';

const STATIONS_BY_NAME = new Map(STATIONS.map((station) => [station.name, station]));
const WELL_KNOWN_NAMES_BY_ALT_NAME = new Map(
  WELL_KNOWN_PLACES.flatMap(({ name, altNames }) => altNames.map((altName) => [altName, name])),
);

/** People mean the area around the station: the center of Paya Lebar's planning area is a runway. */
function moveTownToStation(place: Place): Place {
  const station = place.kind === 'town' && STATIONS_BY_NAME.get(place.name);
  return station ? { ...place, nameZh: station.nameZh, lat: station.lat, lng: station.lng } : place;
}

/** Lets a record merge with the well-known place that it describes under another name. */
function applyWellKnownName(place: Place): Place {
  const name = place.kind && WELL_KNOWN_NAMES_BY_ALT_NAME.get(place.name);
  return name ? { ...place, name } : place;
}

export async function importPlaces(context: ImportContext): Promise<void> {
  const { database, dataDirectory, readOsmElements } = context;
  const hawkerCentres = await readHawkerCentres(dataDirectory);
  const csvPlaces = await readCsvPlaces(dataDirectory);
  const osmFeatures = await readOsmFeatures(readOsmElements);
  const addresses = await readAddresses(dataDirectory, osmFeatures);

  const osmPlaces = listOsmPlaces(osmFeatures).map(moveTownToStation).map(applyWellKnownName);
  const mappedPlaces = [...WELL_KNOWN_PLACES, ...mergeHawkerCentres(hawkerCentres, osmPlaces)];
  const mergedPlaces = mergePlaces([...mappedPlaces, ...omitMappedMalls(csvPlaces, mappedPlaces)]);
  const places = addAddresses(addChineseNames(mergedPlaces), addresses);

  await savePlaces(database, places);
  await saveAddresses(database, addresses);
}
