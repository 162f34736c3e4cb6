import { deserialize, serialize } from 'node:v8';
import type { Database } from '../../db/pool.ts';
import { DriveNetwork, type DriveGraph } from '../../routing/streets/driveNetwork.ts';
import type { StreetGraph } from '../../routing/streets/streetGraph.ts';
import { WalkNetwork } from '../../routing/streets/walkNetwork.ts';

export interface Streets {
  walkNetwork: WalkNetwork;
  driveNetwork: DriveNetwork;
}

interface GraphsByMode {
  walk: StreetGraph;
  drive: DriveGraph;
}

export async function saveStreetGraph<Mode extends keyof GraphsByMode>(
  database: Database,
  mode: Mode,
  graph: GraphsByMode[Mode],
): Promise<void> {
  await database.query('DELETE FROM street_graph_fields WHERE mode = $1', [mode]);
  for (const [name, value] of Object.entries(graph)) {
    await database.query('INSERT INTO street_graph_fields VALUES ($1, $2, $3)', [
      mode,
      name,
      serialize(value),
    ]);
  }
}

async function loadStreetGraph<Mode extends keyof GraphsByMode>(
  database: Database,
  mode: Mode,
): Promise<GraphsByMode[Mode]> {
  const { rows } = await database.query<{ name: string; value: Buffer }>(
    'SELECT name, value FROM street_graph_fields WHERE mode = $1',
    [mode],
  );
  const fields = rows.map(({ name, value }): unknown[] => [name, deserialize(value)]);
  return Object.fromEntries(fields) as GraphsByMode[Mode];
}

export async function loadWalkNetwork(database: Database): Promise<WalkNetwork> {
  return new WalkNetwork(await loadStreetGraph(database, 'walk'));
}

export async function loadStreets(database: Database): Promise<Streets> {
  return {
    walkNetwork: await loadWalkNetwork(database),
    driveNetwork: new DriveNetwork(await loadStreetGraph(database, 'drive')),
  };
}
