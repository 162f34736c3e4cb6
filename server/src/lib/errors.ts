import type { ZodError } from 'zod';

/** A fault that the operator must correct. Commands print its message as one line. */
export class OperatorError extends Error {}

/** The requested resource does not exist. The API responds with 404. */
export class NotFoundError extends Error {}

/** A dependency is failing and there is no cached value. The API responds with 503. */
export class UnavailableError extends Error {}

export function getErrorMessage(error: unknown): string {
  // A refused connection to a dual-stack host is an AggregateError with an empty message.
  if (error instanceof AggregateError) return getErrorMessage(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Formats the first validation issue as "path: message". */
export function formatZodError({ issues: [issue] }: ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
