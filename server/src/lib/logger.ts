import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Keeps the stack alone: other error properties can hold request bodies or SQL parameters. */
function serializeError(error: unknown): string {
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { error: serializeError } }, destination);
}
