// STARTER: replace this file.
export type TileSource = () => AsyncIterable<unknown>;

export function createPmtilesSource(_dataDirectory: string): TileSource {
  return async function* () {};
}
