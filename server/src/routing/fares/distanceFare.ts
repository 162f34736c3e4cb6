import { sumBy } from '../../lib/aggregates.ts';
import { HOUR_MS, MINUTE_MS } from '../../lib/singaporeTime.ts';
import { FIRST_BAND_METERS, getBandCents, type FareTable } from './fareTables.ts';

const MAX_TRANSFER_COUNT = 5;
const MAX_BOARDING_SPAN_MS = 2 * HOUR_MS;
const BUS_TRANSFER_WINDOW_MS = 45 * MINUTE_MS;
const RAIL_TRANSFER_WINDOW_MS = 15 * MINUTE_MS;

export interface RideTimes {
  boardTime: Date;
  alightTime: Date;
}

export interface BusFareStage extends RideTimes {
  mode: 'bus';
  serviceNo: string;
  /** LTA's service category. An unknown category is priced as a trunk service. */
  category: string | null;
  distanceMeters: number;
}

export interface RailFareStage extends RideTimes {
  mode: 'mrt';
  entryStationCode: string;
  exitStationCode: string;
  distanceMeters: number;
  discountCents: number;
  isPrePeak: boolean;
}

/** The travel between one tap in and the next tap out. */
export type FareStage = BusFareStage | RailFareStage;

export interface DistanceFare {
  fareCents: number;
  /** Already deducted from `fareCents`. */
  prePeakDiscountCents: number;
  distanceMeters: number;
}

function isReboarding(earlier: FareStage, stage: FareStage): boolean {
  if (stage.mode === 'bus') return earlier.mode === 'bus' && earlier.serviceNo === stage.serviceNo;
  return earlier.mode === 'mrt' && earlier.exitStationCode === stage.entryStationCode;
}

function isTransfer(journey: readonly FareStage[], stage: FareStage): boolean {
  const [first] = journey;
  const previous = journey.at(-1);
  if (!first || !previous) return false;
  const isRailToRail = previous.mode === 'mrt' && stage.mode === 'mrt';
  const windowMs = isRailToRail ? RAIL_TRANSFER_WINDOW_MS : BUS_TRANSFER_WINDOW_MS;
  return (
    journey.length <= MAX_TRANSFER_COUNT &&
    stage.boardTime.getTime() - first.boardTime.getTime() <= MAX_BOARDING_SPAN_MS &&
    stage.boardTime.getTime() - previous.alightTime.getTime() <= windowMs &&
    !journey.some((earlier) => isReboarding(earlier, stage))
  );
}

function getChargedMeters(stage: FareStage): number {
  const isFeeder = stage.mode === 'bus' && stage.category === 'FEEDER';
  return isFeeder ? Math.min(stage.distanceMeters, FIRST_BAND_METERS) : stage.distanceMeters;
}

function getJourneyCents(table: FareTable, journey: readonly FareStage[]): number {
  if (journey.length === 0) return 0;
  return getBandCents(table, sumBy(journey, getChargedMeters));
}

/** A stage costs what its distance adds to the fare of the `journey` that it continues. */
function getStageCents(table: FareTable, journey: readonly FareStage[], stage: FareStage): number {
  const addedCents = getJourneyCents(table, [...journey, stage]) - getJourneyCents(table, journey);
  if (stage.mode === 'mrt') return Math.max(0, addedCents - stage.discountCents);
  const isExpress = stage.category === 'EXPRESS' || stage.category === 'CITY_LINK';
  return addedCents + (isExpress ? table.expressSurchargeCents : 0);
}

/** Prices consecutive stages. One that breaks a transfer rule starts a newly charged journey. */
export function priceStages(table: FareTable, stages: readonly FareStage[]): DistanceFare {
  const fare = { fareCents: 0, prePeakDiscountCents: 0, distanceMeters: 0 };
  let journey: FareStage[] = [];
  for (const stage of stages) {
    if (!isTransfer(journey, stage)) journey = [];
    const stageCents = getStageCents(table, journey, stage);
    const isFirstRailStage = stage.mode === 'mrt' && journey.every(({ mode }) => mode === 'bus');
    const discountCents =
      isFirstRailStage && stage.isPrePeak ? Math.min(stageCents, table.prePeakDiscountCents) : 0;

    fare.fareCents += stageCents - discountCents;
    fare.prePeakDiscountCents += discountCents;
    fare.distanceMeters += stage.distanceMeters;
    journey.push(stage);
  }
  return fare;
}
