import { z } from 'zod';

import type { KeyValueStorage } from './keyValueStorage';

/** Part of every key, so that one format version never overwrites the data of another. */
const FORMAT_VERSION = 1;

export interface StoredValue<Value> {
  /** Resolves to undefined for an absent or corrupt value. Rejects when the storage fails. */
  read(): Promise<Value | undefined>;
  /** Must not be called before `read` has resolved, or while another write is pending. */
  write(value: Value): Promise<void>;
}

export function getStorageKey(name: string): string {
  return `sampai/v${FORMAT_VERSION}/${name}`;
}

/** Returns undefined unless `json` is valid JSON that satisfies `schema`. */
export function parseJson<Value>(schema: z.ZodType<Value>, json: string | null): Value | undefined {
  try {
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Returns an array schema that drops invalid items and keeps the others. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.optional().catch(undefined))
    .transform((items) => items.filter((item) => item !== undefined));
}

/** Stores a value as JSON under one key. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  name: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const key = getStorageKey(name);

  return {
    read: async () => parseJson(schema, await storage.getItem(key)),
    write: (value) => storage.setItem(key, JSON.stringify(value)),
  };
}
