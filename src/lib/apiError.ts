export type ApiErrorKind = 'network' | 'timeout' | 'notFound' | 'request' | 'server';

/** The only error that the transport rejects with. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;

  constructor(kind: ApiErrorKind, message: string) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
  }
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'notFound';
}
