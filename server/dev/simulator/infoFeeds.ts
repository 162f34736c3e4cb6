// STARTER: replace this file.
import { Router } from 'express';
import type { SimulatorContext } from './simulatorContext.ts';

export function createInfoFeedsRouter(_context: SimulatorContext): Router {
  return Router();
}
