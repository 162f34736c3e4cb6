import { Router } from 'express';
import type { BusStop } from '../../src/domain/bus/types.ts';
import { STATIONS } from '../../src/domain/rail/stations.ts';
import { uniqueBy } from '../../src/lib/collections.ts';
import { HOUR_MS } from '../../src/lib/singaporeTime.ts';
import type { Coordinates } from '../../src/schemas/common.ts';
import { getDataMallPage } from './dataMallPaging.ts';
import { getSeededFraction } from './seededValues.ts';
import type { SimulatorContext } from './simulatorContext.ts';

/** About 80 m, so that a car park is beside its stop or station and not on it. */
const SETBACK_DEGREES = 0.0005;
const CYCLE_MS = 6 * HOUR_MS;

// Approximate positions.
const MALLS = [
  { name: 'VivoCity P2', lat: 1.264, lng: 103.8225 },
  { name: 'Resorts World', lat: 1.256, lng: 103.821 },
  { name: 'Suntec City', lat: 1.294, lng: 103.8575 },
  { name: 'Plaza Singapura', lat: 1.301, lng: 103.845 },
  { name: 'ION Orchard', lat: 1.304, lng: 103.832 },
  { name: 'Ngee Ann City', lat: 1.3025, lng: 103.8345 },
  { name: 'Junction 8', lat: 1.3505, lng: 103.8485 },
  { name: 'Tampines Mall', lat: 1.3525, lng: 103.945 },
  { name: 'Westgate', lat: 1.3345, lng: 103.743 },
];

interface SimulatedCarPark {
  row: { Agency: string; Development: string; Location: string };
  capacity: number;
  /** The fraction of a cycle by which its occupancy is ahead. */
  phase: number;
}

function createCarPark(agency: string, name: string, { lat, lng }: Coordinates): SimulatedCarPark {
  return {
    row: {
      Agency: agency,
      Development: name,
      Location: `${(lat + SETBACK_DEGREES).toFixed(5)} ${(lng + SETBACK_DEGREES).toFixed(5)}`,
    },
    capacity: 60 + 440 * getSeededFraction(`capacity/${name}`),
    phase: getSeededFraction(`phase/${name}`),
  };
}

function createStopCarPark(stop: BusStop): SimulatedCarPark {
  const block = /Blk \d+\w?/.exec(stop.name)?.[0];
  if (block) return createCarPark('HDB', `${block} ${stop.roadName}`.toUpperCase(), stop);
  return createCarPark('URA', `${stop.roadName} Off St`.toUpperCase(), stop);
}

/** Like the real feed's, a count can fall below zero when the car park is full. */
function getAvailableLots({ capacity, phase }: SimulatedCarPark, now: Date): number {
  const angle = 2 * Math.PI * (now.getTime() / CYCLE_MS + phase);
  return Math.round(capacity * (0.38 + 0.4 * Math.sin(angle)));
}

export function createCarParkFeedRouter({ busNetwork, clock }: SimulatorContext): Router {
  const carParks = uniqueBy(
    [
      ...MALLS.map((mall) => createCarPark('LTA', mall.name, mall)),
      ...STATIONS.map((station) => createCarPark('URA', `${station.name} Stn Car Park`, station)),
      ...busNetwork.stops.map(createStopCarPark),
    ],
    ({ row }) => row.Development,
  );

  return Router().get('/datamall/CarParkAvailabilityv2', (request, response) => {
    const now = clock.now();
    const rows = carParks.map((carPark, index) => ({
      ...carPark.row,
      CarParkID: String(index + 1),
      Area: '',
      AvailableLots: getAvailableLots(carPark, now),
      LotType: 'C',
    }));
    response.json(getDataMallPage(request, rows));
  });
}
