import { loadBusNetwork } from '../../domain/bus/busRepository.ts';
import { StopFinder } from '../../domain/journey/stopFinder.ts';
import { saveTransfers } from '../../domain/journey/transferRepository.ts';
import { loadStationExits } from '../../domain/rail/railRepository.ts';
import { loadWalkNetwork } from '../../domain/streets/streetRepository.ts';
import type { ImportContext } from '../importContext.ts';

const MAX_STATION_TRANSFER_METERS = 500;
const MAX_BUS_TRANSFER_METERS = 400;

export async function importTransfers({ database }: ImportContext): Promise<void> {
  const { stops } = await loadBusNetwork(database);
  const walkNetwork = await loadWalkNetwork(database);
  const stopFinder = new StopFinder(walkNetwork, stops, await loadStationExits(database));
  const rows = stops.flatMap((stop) =>
    stopFinder
      .listStopWalks(stop, MAX_STATION_TRANSFER_METERS)
      .filter(
        ({ code, isStation, meters }) =>
          isStation || (code > stop.code && meters <= MAX_BUS_TRANSFER_METERS),
      )
      .map(({ code, meters, exit }) => ({
        from_stop_code: stop.code,
        to_code: code,
        distance_meters: meters,
        exit_name: exit?.name ?? null,
      })),
  );
  await saveTransfers(database, rows);
}
