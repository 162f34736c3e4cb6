import { Router } from 'express';
import { z } from 'zod';
import type { BusStop } from '../../src/domain/bus/types.ts';
import { getDistanceMeters } from '../../src/lib/geo.ts';
import { getDataMallPage } from './dataMallPaging.ts';
import { scatterPosition } from './scatter.ts';
import { getSeededFraction, pickSeeded } from './seededValues.ts';
import type { SimulatorContext } from './simulatorContext.ts';

const SPREAD_DEGREES = 0.001;

const querySchema = z.object({
  Lat: z.coerce.number(),
  Long: z.coerce.number(),
  Dist: z.coerce.number(),
});

/** Returns the racks around a bus stop, described in the codes that the real feed uses. */
function listRacks(stop: BusStop): object[] {
  const blockNumber = 1 + Math.floor(getSeededFraction(stop.code) * 500);
  const racks = [
    { Description: `BUS STOP ${stop.code}`, RackType: 'Yellow Box' },
    { Description: `${stop.roadName.toUpperCase()} BLOCK ${blockNumber}`, RackType: 'LTA_RACKS' },
  ];
  const stationName = /^(?:(?:Opp|Aft|Bef) )?(.+) (?:Stn|Int)\b/
    .exec(stop.name)?.[1]
    ?.toUpperCase();
  if (stationName) {
    racks.push(
      { Description: `${stationName} MRT A1`, RackType: 'MRT_RACKS' },
      { Description: `${stationName} MRT A2`, RackType: 'MRT_RACKS' },
    );
  }
  return racks.map((rack) => {
    const seed = stop.code + rack.Description;
    return {
      ...rack,
      ...scatterPosition(stop, SPREAD_DEGREES, seed),
      RackCount: pickSeeded(`${seed}:count`, [8, 10, 14, 20, 36]),
      ShelterIndicator: pickSeeded(`${seed}:shelter`, ['Y', 'N']),
    };
  });
}

export function createBicycleParkingFeedRouter({ busNetwork }: SimulatorContext): Router {
  return Router().get('/datamall/v3/BicycleParking', (request, response) => {
    const { Lat: lat, Long: lng, Dist: radiusKm } = querySchema.parse(request.query);
    const racks = busNetwork.stops
      .filter((stop) => getDistanceMeters(stop, { lat, lng }) <= radiusKm * 1000)
      .flatMap(listRacks);
    response.json(getDataMallPage(request, racks));
  });
}
