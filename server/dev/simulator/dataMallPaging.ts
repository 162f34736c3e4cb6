import type { Request } from 'express';

const PAGE_ROW_COUNT = 500;

/** Returns the DataMall envelope for the page that the request's `$skip` selects. */
export function getDataMallPage(request: Request, rows: readonly unknown[]): object {
  const start = Number(request.query.$skip ?? 0);
  return { value: rows.slice(start, start + PAGE_ROW_COUNT) };
}
