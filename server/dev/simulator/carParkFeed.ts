// STARTER: replace this file.
import { Router } from 'express';
import type { SimulatorContext } from './simulatorContext.ts';

export function createCarParkFeedRouter(_context: SimulatorContext): Router {
  return Router();
}
