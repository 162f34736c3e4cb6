import { z } from 'zod';

export const MAX_PLACE_NAME_LENGTH = 20;

export const PLACEHOLDER_PATTERN = /\{\d+\}/g;

/** A name needs a letter, because a number in a question is a bus service or a stop code. */
const placeNameSchema = z.string().trim().max(MAX_PLACE_NAME_LENGTH).regex(/\p{L}/u);

/** The stored form. It omits the input rules, so that a stricter rule discards no place. */
export const savedPlaceSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Replaces the name in requests, such as "{0}". It never changes and is never reused. */
  placeholder: z.string(),
  updatedAt: z.string(),
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export type PlaceLocation = Pick<SavedPlace, 'address' | 'lat' | 'lng'>;

export type NameError = 'noLetter' | 'tooLong' | 'taken';

/** Removes differences of case, character width and spacing. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}

/** Returns whether a place other than the one with `id` has `name`. */
export function isNameTaken(places: SavedPlace[], name: string, id: string | undefined): boolean {
  return places.some(
    (place) => place.id !== id && normalizeName(place.name) === normalizeName(name),
  );
}

/** Validates `name` for the place with `id`, or for a new place. */
export function findNameError(
  places: SavedPlace[],
  name: string,
  id: string | undefined,
): NameError | undefined {
  const { error } = placeNameSchema.safeParse(name);
  if (error) return error.issues.some(({ code }) => code === 'too_big') ? 'tooLong' : 'noLetter';
  return isNameTaken(places, name, id) ? 'taken' : undefined;
}
