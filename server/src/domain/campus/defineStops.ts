import type { CampusId } from '../../schemas/common.ts';
import type { ShuttleStop } from './types.ts';

type StopRow = [name: string, lat: number, lng: number, ...aliases: string[]];

/** Returns a function that lists stops by slug, so that a misspelled slug fails compilation. */
export function defineStops<Slug extends string>(
  campus: CampusId,
  rows: Record<Slug, StopRow>,
): (...slugs: Slug[]) => ShuttleStop[] {
  return (...slugs) =>
    slugs.map((slug) => {
      const [name, lat, lng, ...aliases] = rows[slug];
      return { id: `${campus}-${slug}`, campus, name, lat, lng, aliases };
    });
}
