import { z } from 'zod';

import appConfig from '../../app.json';
import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
}

const MEGABYTE = 1024 * 1024;
const MAX_VALUE_BYTES = 2 * MEGABYTE;
const DEFAULT_DATABASE_SIZE_MB = 6;

const storagePluginSchema = z.tuple([z.string(), z.object({ databaseSizeMb: z.number() })]);

function getDatabaseSizeMb(): number {
  const plugins = appConfig.expo.plugins.map(
    (plugin) => storagePluginSchema.safeParse(plugin).data,
  );
  return plugins.find(Boolean)?.[1].databaseSizeMb ?? DEFAULT_DATABASE_SIZE_MB;
}

/**
 * Enforces the limits of AsyncStorage on Android: a write fails beyond the database size of
 * app.json, and a value over 2 MB is written but cannot be read.
 */
export function createFakeStorage(databaseSizeMb = getDatabaseSizeMb()): FakeStorage {
  const values = new Map<string, string>();
  const byteCounts = new Map<string, number>();
  const maxTotalBytes = databaseSizeMb * MEGABYTE;

  return {
    values,
    getAllKeys: async () => [...values.keys()].sort(),
    async getItem(key) {
      if ((byteCounts.get(key) ?? 0) > MAX_VALUE_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
      }
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      const byteCount = Buffer.byteLength(value);
      const usedBytes = [...byteCounts.values()].reduce((sum, count) => sum + count, 0);
      if (usedBytes - (byteCounts.get(key) ?? 0) + byteCount > maxTotalBytes) {
        throw new Error(`Database or disk is full: key=${key}`);
      }
      values.set(key, value);
      byteCounts.set(key, byteCount);
    },
    async removeItem(key) {
      values.delete(key);
      byteCounts.delete(key);
    },
  };
}
