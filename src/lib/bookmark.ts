import { z } from 'zod';

export const MAX_BOOKMARK_COUNT = 50;
export const MAX_LABEL_LENGTH = 30;

const bookmarkLabelSchema = z.string().trim().min(1).max(MAX_LABEL_LENGTH);

/** The stored form. It omits the input rules, so that a stricter rule discards no bookmark. */
export const bookmarkSchema = z.object({
  id: z.string(),
  stopCode: z.string(),
  stopName: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Absent for a bookmark of the whole stop. */
  serviceNo: z.string().optional(),
  label: z.string(),
  order: z.int(),
  createdAt: z.string(),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;

export type BookmarkStop = Pick<Bookmark, 'stopCode' | 'stopName' | 'lat' | 'lng'>;

export type BookmarkTarget = Pick<Bookmark, 'stopCode' | 'serviceNo'>;

export function findBookmark(bookmarks: Bookmark[], target: BookmarkTarget): Bookmark | undefined {
  return bookmarks.find(
    ({ stopCode, serviceNo }) => stopCode === target.stopCode && serviceNo === target.serviceNo,
  );
}

export function getDefaultLabel({ stopName }: Pick<Bookmark, 'stopName'>): string {
  return stopName.slice(0, MAX_LABEL_LENGTH);
}

/** Returns the default label for blank `text`, and undefined when `text` is too long. */
export function parseLabel(text: string, stop: Pick<Bookmark, 'stopName'>): string | undefined {
  return bookmarkLabelSchema.safeParse(text.trim() || getDefaultLabel(stop)).data;
}
