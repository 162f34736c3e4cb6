import { z } from 'zod';

export const scenarioNameSchema = z.enum([
  'normal',
  'planned',
  'delayed',
  'disrupted',
  'disrupted-no-message',
  'two-lines',
  'recovered',
]);
export type ScenarioName = z.infer<typeof scenarioNameSchema>;

interface AlertScenario {
  status: 1 | 2;
  segments: Record<string, string>[];
  /** Newest first, each without its leading time. */
  messages: string[];
}

const CIRCLE_LINE_CODES = 'CC9,CC10,CC11,CC12,CC13';

const CIRCLE_LINE_SEGMENT = {
  Line: 'CCL',
  Direction: 'Both',
  Stations: CIRCLE_LINE_CODES,
  FreePublicBus: CIRCLE_LINE_CODES,
  FreeMRTShuttle: CIRCLE_LINE_CODES,
  MRTShuttleDirection: 'Both',
};

const NO_FREE_RIDES = { FreePublicBus: '', FreeMRTShuttle: '', MRTShuttleDirection: '' };

const EAST_WEST_SEGMENT = {
  Line: 'EWL',
  Direction: 'Pasir Ris',
  Stations: 'EW24,EW23,EW22,EW21',
  ...NO_FREE_RIDES,
};

const CIRCLE_LINE_DISRUPTION =
  'CCL-Major delay. No train services between Paya Lebar and Serangoon stations (both directions) because of a power fault. Free regular and bridging buses serve these stations.';

export const ALERT_SCENARIOS: Record<ScenarioName, AlertScenario> = {
  normal: { status: 1, segments: [], messages: [] },
  planned: {
    status: 1,
    segments: [],
    messages: [
      'CCL-Planned Service Adjustment. Circle Line trains start at 8.00am on Sundays this month for track renewal.',
    ],
  },
  delayed: {
    status: 1,
    segments: [],
    messages: [
      'CCL-Minor delay. Allow an additional 10 minutes between Bishan and Botanic Gardens stations (towards HarbourFront).',
    ],
  },
  disrupted: { status: 2, segments: [CIRCLE_LINE_SEGMENT], messages: [CIRCLE_LINE_DISRUPTION] },
  'disrupted-no-message': {
    status: 2,
    segments: [{ ...CIRCLE_LINE_SEGMENT, ...NO_FREE_RIDES }],
    messages: [],
  },
  'two-lines': {
    status: 2,
    segments: [EAST_WEST_SEGMENT, CIRCLE_LINE_SEGMENT],
    messages: [
      'EWL-Major delay. Allow an additional 35 minutes from Jurong East to Buona Vista stations (towards Pasir Ris).',
      CIRCLE_LINE_DISRUPTION,
    ],
  },
  recovered: {
    status: 1,
    segments: [{ ...CIRCLE_LINE_SEGMENT, Stations: '' }],
    messages: [
      'CCL-Train services have resumed. Free buses continue for now.',
      CIRCLE_LINE_DISRUPTION,
    ],
  },
};
