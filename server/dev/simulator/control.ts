import { Router, type RequestHandler } from 'express';
import { faultSchema } from './faults.ts';
import type { SimulatorState } from './simulatorContext.ts';
import { scenarioNameSchema } from './trainAlertScenarios.ts';

/** Responds to a name outside `names` with the list of valid ones. */
function createSelectionHandler<Name extends string>(
  names: readonly Name[],
  selectName: (name: Name) => void,
): RequestHandler {
  return (request, response) => {
    const name = names.find((candidate) => candidate === request.params.name);
    if (!name) {
      response.status(404).json({ names });
      return;
    }
    selectName(name);
    response.status(204).end();
  };
}

/** Lets a developer change what the running simulator reports. */
export function createSimulatorControlRouter(state: SimulatorState): Router {
  return Router()
    .put(
      '/simulator/fault/:name',
      createSelectionHandler(faultSchema.options, (name) => (state.fault = name)),
    )
    .put(
      '/simulator/train-alerts/:name',
      createSelectionHandler(scenarioNameSchema.options, (name) => (state.alertScenario = name)),
    );
}
