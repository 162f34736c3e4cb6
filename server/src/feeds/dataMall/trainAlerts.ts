import { z } from 'zod';
import { HOUR_MS, SECOND_MS } from '../../lib/singaporeTime.ts';
import type { FeedResult } from '../feedCache.ts';
import type { Feeds } from '../feeds.ts';
import { parseBody } from '../upstream.ts';

const PATH = 'TrainServiceAlerts';
const TIME_TO_LIVE_MS = 30 * SECOND_MS;
const NORMAL_STATUS = 1;

export interface AlertSegment {
  lineCode: string;
  /** "Both", or the name of a terminus. */
  direction: string;
  /** Empty after recovery, while free buses still run. */
  stationCodes: string[];
  hasFreeBus: boolean;
  hasFreeShuttle: boolean;
}

export interface TrainAlerts {
  /** Covers the whole network, and is false during a minor delay. */
  hasDisruption: boolean;
  segments: AlertSegment[];
  /** Newest first. Superseded messages can remain. */
  messages: string[];
}

const optionalTextSchema = z.string().trim().catch('');

const segmentSchema = z
  .object({
    Line: z.string().trim(),
    Direction: optionalTextSchema,
    Stations: z.string(),
    FreePublicBus: optionalTextSchema,
    FreeMRTShuttle: optionalTextSchema,
  })
  .transform((segment): AlertSegment => ({
    lineCode: segment.Line,
    direction: segment.Direction,
    stationCodes: segment.Stations.match(/\w+/g) ?? [],
    hasFreeBus: segment.FreePublicBus !== '',
    hasFreeShuttle: segment.FreeMRTShuttle !== '',
  }));

const bodySchema = z.object({
  value: z.object({
    Status: z.number(),
    AffectedSegments: z.array(segmentSchema),
    Message: z.array(z.object({ Content: z.string() })),
  }),
});

export function parseTrainAlerts(body: unknown): TrainAlerts {
  const { value } = parseBody(PATH, bodySchema, body);
  return {
    hasDisruption: value.Status !== NORMAL_STATUS,
    segments: value.AffectedSegments,
    messages: value.Message.map(({ Content }) => Content),
  };
}

export function readTrainAlertsFeed({ cache, dataMall }: Feeds): Promise<FeedResult<TrainAlerts>> {
  return cache.read({
    key: 'trainAlerts',
    quotaGroup: 'dataMall',
    timeToLiveMs: TIME_TO_LIVE_MS,
    maxAgeMs: HOUR_MS,
    fetchValue: async () => parseTrainAlerts(await dataMall.fetchBody(PATH)),
  });
}
