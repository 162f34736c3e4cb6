import type { Database } from '../db/pool.ts';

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
        'SELECT value, fetched_at AS "fetchedAt" FROM feed_responses WHERE key = $1',
        [key],
      );
      return rows[0];
    },

    async saveEntry(key, { value, fetchedAt }) {
      await database.query(
        `INSERT INTO feed_responses (key, value, fetched_at) VALUES ($1, $2, $3)
         ON CONFLICT (key) DO UPDATE SET value = $2, fetched_at = $3`,
        [key, JSON.stringify(value), fetchedAt],
      );
    },
  };
}
