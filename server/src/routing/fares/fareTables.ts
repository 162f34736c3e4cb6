import type { IsoDate } from '../../lib/singaporeTime.ts';

export interface FareTable {
  effectiveDate: IsoDate;
  /** The adult card fare up to 3.2 km, then for each further kilometer. The last has no limit. */
  bandCents: readonly number[];
  expressSurchargeCents: number;
  prePeakDiscountCents: number;
}

export const FIRST_BAND_METERS = 3200;
const BAND_WIDTH_METERS = 1000;

/**
 * From the Public Transport Council's fare reviews, oldest first. Trunk buses and trains share the
 * bands. For 2026 that and the express surcharge are inferred from the 2025 structure.
 */
const FARE_TABLES: readonly [FareTable, ...FareTable[]] = [
  {
    effectiveDate: '2025-12-27',
    bandCents: [
      128, 138, 149, 159, 168, 175, 182, 186, 190, 194, 198, 202, 207, 211, 215, 220, 224, 227, 230,
      233, 236, 238, 240, 242, 243, 244, 245, 246, 247, 248, 249, 250, 251, 252, 253, 254, 255, 256,
      257,
    ],
    expressSurchargeCents: 100,
    prePeakDiscountCents: 50,
  },
  {
    effectiveDate: '2026-12-26',
    bandCents: [
      140, 151, 162, 172, 181, 188, 195, 199, 203, 207, 211, 215, 220, 224, 228, 233, 237, 240, 243,
      246, 249, 251, 253, 255, 256, 257, 258, 259, 260, 261, 262, 263, 264, 265, 266, 267, 268, 269,
      270,
    ],
    expressSurchargeCents: 100,
    prePeakDiscountCents: 50,
  },
];

/** A date before the oldest table uses that table. */
export function getFareTable(date: IsoDate): FareTable {
  return FARE_TABLES.findLast(({ effectiveDate }) => effectiveDate <= date) ?? FARE_TABLES[0];
}

export function getBandCents({ bandCents }: FareTable, distanceMeters: number): number {
  const bandIndex = Math.ceil(Math.max(0, distanceMeters - FIRST_BAND_METERS) / BAND_WIDTH_METERS);
  return bandCents[Math.min(bandIndex, bandCents.length - 1)]!;
}
