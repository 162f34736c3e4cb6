import { z } from 'zod';
import { isoTimeSchema } from './common.ts';

const dataNoticeSchema = z.enum(['sampleData', 'simulatedFeeds']).meta({ id: 'DataNotice' });
export type DataNotice = z.infer<typeof dataNoticeSchema>;

export const healthResponseSchema = z
  .object({
    status: z.literal('ok'),
    time: isoTimeSchema,
    notices: z.array(dataNoticeSchema).meta({ description: 'Empty in production' }),
  })
  .meta({ id: 'HealthResponse' });
export type HealthResponse = z.infer<typeof healthResponseSchema>;
