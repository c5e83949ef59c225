import type { Database } from '../../src/database/client.ts';

/** Searches the text of every row, in every schema. Binary columns are searched in hexadecimal. */
export async function findTablesContaining(database: Database, texts: string[]): Promise<string[]> {
  const patterns = texts.flatMap((text) => [`%${text}%`, `%${Buffer.from(text).toString('hex')}%`]);
  const tables = await database.$queryRaw<{ name: string }[]>`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`;
  const tableNames: string[] = [];
  for (const { name } of tables) {
    const rows = await database.$queryRawUnsafe<unknown[]>(
      `SELECT 1 FROM ${name} AS stored WHERE stored::text ILIKE ANY($1::text[])`,
      patterns,
    );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
