import { createHash } from 'node:crypto';

/** Returns a number from 0 up to 1 that depends only on `seed`. */
export function getSeededFraction(seed: string): number {
  return createHash('sha1').update(seed).digest().readUInt32BE() / 2 ** 32;
}

export function pickSeeded<Value>(seed: string, values: readonly [Value, ...Value[]]): Value {
  return values[Math.floor(getSeededFraction(seed) * values.length)] ?? values[0];
}
