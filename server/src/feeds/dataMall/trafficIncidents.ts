import { z } from 'zod';
import { MINUTE_MS } from '../../lib/singaporeTime.ts';
import type { TrafficIncident } from '../../schemas/checkpoint.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { FeedResult } from '../feedCache.ts';
import type { Feeds } from '../feeds.ts';
import { parseRows } from '../upstream.ts';
import { positionFieldsSchema, toCoordinates } from './positionFields.ts';

const PATH = 'TrafficIncidents';

export type ReportedIncident = TrafficIncident & Coordinates;

const KINDS_BY_TYPE: Record<string, TrafficIncident['kind']> = {
  Accident: 'accident',
  'Vehicle breakdown': 'breakdown',
  Roadwork: 'roadwork',
  'Heavy Traffic': 'heavyTraffic',
  Obstacle: 'obstruction',
  'Road Block': 'obstruction',
  'Unattended Vehicle': 'obstruction',
};

const incidentSchema = positionFieldsSchema
  .extend({ Type: z.string(), Message: z.string() })
  .transform((row): ReportedIncident => ({
    kind: KINDS_BY_TYPE[row.Type] ?? 'other',
    // A missing message arrives as "null". Any other starts with its date and time: "(11/9)15:47".
    message: row.Message === 'null' ? null : row.Message.replace(/^\(\d+\/\d+\)\d+:\d+ /, ''),
    ...toCoordinates(row),
  }));

export function readTrafficIncidentFeed({
  cache,
  dataMall,
}: Feeds): Promise<FeedResult<ReportedIncident[]>> {
  return cache.read({
    key: 'trafficIncidents',
    quotaGroup: 'dataMall',
    timeToLiveMs: 2 * MINUTE_MS,
    maxAgeMs: 30 * MINUTE_MS,
    fetchValue: async () => parseRows(PATH, incidentSchema, await dataMall.fetchRows(PATH)),
  });
}
