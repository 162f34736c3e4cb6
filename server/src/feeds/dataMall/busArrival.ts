import { z } from 'zod';
import { HOUR_MS, SECOND_MS } from '../../lib/singaporeTime.ts';
import { busDeckSchema, busLoadSchema, type BusEstimate } from '../../schemas/bus.ts';
import { isoTimeSchema } from '../../schemas/common.ts';
import type { FeedResult } from '../feedCache.ts';
import type { Feeds } from '../feeds.ts';
import { parseBody, parseRows } from '../upstream.ts';
import type { DataMallClient } from './client.ts';

const PATH = 'v3/BusArrival';

/** Shorter than the app's 20 s refresh interval, so that each refresh gets new estimates. */
const TIME_TO_LIVE_MS = 15 * SECOND_MS;

export interface ReportedBus extends Omit<BusEstimate, 'destinationName'> {
  destinationCode: string;
}

/** An unused slot has an empty `EstimatedArrival`, so it parses to null. */
const slotSchema = z
  .object({
    DestinationCode: z.string(),
    EstimatedArrival: isoTimeSchema,
    Monitored: z.number(),
    Latitude: z.coerce.number().catch(0),
    Longitude: z.coerce.number().catch(0),
    VisitNumber: z.coerce.number().int().positive().catch(1),
    Load: busLoadSchema.nullable().catch(null),
    Type: busDeckSchema.nullable().catch(null),
    Feature: z.string().catch(''),
  })
  .nullable()
  .catch(null);

const serviceSchema = z.object({
  ServiceNo: z.string().min(1),
  NextBus: slotSchema,
  NextBus2: slotSchema,
  NextBus3: slotSchema,
});

const bodySchema = z.object({ Services: z.array(z.unknown()) });

function toReportedBus(
  serviceNo: string,
  slot: NonNullable<z.infer<typeof slotSchema>>,
): ReportedBus {
  const hasPosition = slot.Latitude !== 0 && slot.Longitude !== 0;
  return {
    serviceNo,
    destinationCode: slot.DestinationCode,
    visitNumber: slot.VisitNumber,
    etaIso: slot.EstimatedArrival,
    isLive: slot.Monitored === 1,
    load: slot.Load,
    deck: slot.Type,
    wheelchair: slot.Feature === 'WAB',
    ...(hasPosition && { lat: slot.Latitude, lng: slot.Longitude }),
  };
}

/**
 * DataMall omits the body during maintenance and at some hours of the night. That counts as a
 * failure, so that it never replaces good estimates; the timetable still tells what is running.
 */
export async function fetchReportedBuses(
  client: DataMallClient,
  stopCode: string,
): Promise<ReportedBus[]> {
  const body = await client.fetchBody(PATH, { BusStopCode: stopCode });
  const services = parseRows(PATH, serviceSchema, parseBody(PATH, bodySchema, body).Services);
  return services.flatMap(({ ServiceNo, NextBus, NextBus2, NextBus3 }) =>
    [NextBus, NextBus2, NextBus3]
      .filter((slot) => slot !== null)
      .map((slot) => toReportedBus(ServiceNo, slot)),
  );
}

export function readBusArrivalFeed(
  { cache, dataMall }: Feeds,
  stopCode: string,
): Promise<FeedResult<ReportedBus[]>> {
  return cache.read({
    key: `busArrival:${stopCode}`,
    quotaGroup: 'busArrival',
    timeToLiveMs: TIME_TO_LIVE_MS,
    maxAgeMs: HOUR_MS,
    fetchValue: () => fetchReportedBuses(dataMall, stopCode),
  });
}
