import type { SqlReader, SqlValue } from "./database.types";

export async function getRequiredRow<Row>(
  reader: SqlReader,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const [row] = await reader.getAllAsync<Row>(sql, parameters);
  if (!row) throw new Error(`Query returned no row: ${sql}`);
  return row;
}
