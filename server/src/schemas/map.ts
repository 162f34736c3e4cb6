import { z } from 'zod';
import { isoTimeSchema, serviceNoSchema, stopCodeSchema } from './common.ts';

export const mapBusesQuerySchema = z.object({ stop: stopCodeSchema, service: serviceNoSchema });

export const mapBusesResponseSchema = z
  .object({ sourceTime: isoTimeSchema })
  .meta({ id: 'MapBusesResponse' });
