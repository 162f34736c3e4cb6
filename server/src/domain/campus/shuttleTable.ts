import { uniqueBy } from '../../lib/collections.ts';
import { NTU_ROUTES } from './ntuShuttles.ts';
import { NUS_ROUTES } from './nusShuttles.ts';
import type { ShuttleRoute, ShuttleStop } from './types.ts';

export const SHUTTLE_ROUTES: readonly ShuttleRoute[] = [...NUS_ROUTES, ...NTU_ROUTES];

export const SHUTTLE_STOPS: readonly ShuttleStop[] = uniqueBy(
  SHUTTLE_ROUTES.flatMap(({ stops }) => stops),
  ({ id }) => id,
);
