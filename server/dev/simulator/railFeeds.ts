import { Router } from 'express';
import { formatTimeOfDay } from '../../src/answers/phrases.ts';
import { getCalendarDate } from '../../src/lib/singaporeTime.ts';
import type { SimulatorContext } from './simulatorContext.ts';
import { createStationCrowdRouter } from './stationCrowdFeeds.ts';
import { ALERT_SCENARIOS, scenarioNameSchema, type ScenarioName } from './trainAlertScenarios.ts';

const LIFTS_UNDER_MAINTENANCE = [
  {
    Line: 'CCL',
    StationCode: 'CC15',
    StationName: 'Bishan',
    LiftID: 'L2',
    LiftDesc: 'Exit A Street level - Concourse',
  },
  {
    Line: 'NEL',
    StationCode: 'NE12',
    StationName: 'Serangoon',
    LiftID: '',
    LiftDesc: 'Concourse - Platform B',
  },
];

function buildAlerts(scenarioName: ScenarioName, publicationTime: Date): object {
  const { status, segments, messages } = ALERT_SCENARIOS[scenarioName];
  const timeOfDay = formatTimeOfDay(publicationTime);
  return {
    Status: status,
    AffectedSegments: segments,
    Message: messages.map((message) => ({
      Content: `${timeOfDay}-${message}`,
      CreatedDate: `${getCalendarDate(publicationTime)} ${timeOfDay}:00`,
    })),
  };
}

/** `PUT /control/train-alerts/<scenario>` selects what the alert feed reports. */
export function createRailFeedsRouter(context: SimulatorContext): Router {
  let alerts = buildAlerts('normal', context.clock.now());

  const router = Router();
  router.put('/control/train-alerts/:scenario', (request, response) => {
    const { data: scenarioName } = scenarioNameSchema.safeParse(request.params.scenario);
    if (!scenarioName) {
      response.status(404).json({ scenarios: scenarioNameSchema.options });
      return;
    }
    alerts = buildAlerts(scenarioName, context.clock.now());
    response.status(204).end();
  });
  router.get('/datamall/TrainServiceAlerts', (_request, response) => {
    response.json({ value: alerts });
  });
  router.get('/datamall/v2/FacilitiesMaintenance', (_request, response) => {
    response.json({ value: LIFTS_UNDER_MAINTENANCE });
  });
  return router.use(createStationCrowdRouter(context));
}
