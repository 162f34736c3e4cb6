import { expect, inject, it, onTestFinished } from 'vitest';
import { runWithPool } from '../../src/db/pool.ts';
import { createFeedStore } from '../../src/feeds/feedStore.ts';
import { createTestDatabase, dropTestDatabase } from '../databases.ts';
import { FRIDAY_NOON, silentLogger } from '../testDoubles.ts';

const ENTRY = { value: [{ minutes: 3 }], fetchedAt: new Date(FRIDAY_NOON) };

async function runWithSavedEntry(checkStore) {
  const databaseUrl = await createTestDatabase(inject('templateDatabaseName'));
  onTestFinished(() => dropTestDatabase(databaseUrl));
  await runWithPool(databaseUrl, silentLogger, async (pool) => {
    const store = createFeedStore(pool);
    await store.saveEntry('travelTimes', ENTRY);
    await checkStore(store, pool);
  });
}

it('returns a saved entry', () =>
  runWithSavedEntry(async (store) => {
    expect(await store.findEntry('travelTimes')).toEqual(ENTRY);
  }));

it('ignores an entry that another release saved in its own format', () =>
  runWithSavedEntry(async (store, pool) => {
    await pool.query(`UPDATE feed_responses SET value = '{"formatVersion": 0, "data": []}'`);

    expect(await store.findEntry('travelTimes')).toBeUndefined();
  }));
