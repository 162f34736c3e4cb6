import type { Database } from '../db/pool.ts';

/**
 * Stored values outlive a release and are not validated again. Increment this when the shape of any
 * feed's value changes, so that the rows of other releases are ignored.
 */
const FORMAT_VERSION = 1;

export interface FeedEntry {
  value: unknown;
  fetchedAt: Date;
}

/** Durable storage for the last good response of each feed key. */
export interface FeedStore {
  findEntry(key: string): Promise<FeedEntry | undefined>;
  saveEntry(key: string, entry: FeedEntry): Promise<void>;
}

export function createFeedStore(database: Database): FeedStore {
  return {
    async findEntry(key) {
      const { rows } = await database.query<FeedEntry>(
        `SELECT value -> 'data' AS value, fetched_at AS "fetchedAt" FROM feed_responses
         WHERE key = $1 AND value ->> 'formatVersion' = $2`,
        [key, FORMAT_VERSION],
      );
      return rows[0];
    },

    async saveEntry(key, { value, fetchedAt }) {
      await database.query(
        `INSERT INTO feed_responses (key, value, fetched_at) VALUES ($1, $2, $3)
         ON CONFLICT (key) DO UPDATE SET value = $2, fetched_at = $3`,
        [key, JSON.stringify({ formatVersion: FORMAT_VERSION, data: value }), fetchedAt],
      );
    },
  };
}
