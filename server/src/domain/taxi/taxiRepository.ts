import type { Database } from '../../db/pool.ts';
import { replaceRows } from '../../db/replaceRows.ts';
import type { TaxiStand } from '../../schemas/taxi.ts';

export async function saveTaxiStands(database: Database, stands: TaxiStand[]): Promise<void> {
  const rows = stands.map(({ roadName, isBarrierFree, ...columns }) => ({
    ...columns,
    road_name: roadName,
    is_barrier_free: isBarrierFree,
  }));
  await replaceRows(database, 'taxi_stands', rows);
}

export async function listTaxiStands(database: Database): Promise<TaxiStand[]> {
  const { rows } = await database.query<TaxiStand>(
    `SELECT code, name, road_name AS "roadName", kind, is_barrier_free AS "isBarrierFree", lat, lng
     FROM taxi_stands ORDER BY code`,
  );
  return rows;
}
