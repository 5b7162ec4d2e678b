import type { Database } from "@/apps/server/database/connection";

/** Returns every row of every table, by table name. */
export function dumpDatabase({ $client }: Database): Record<string, unknown[]> {
  const tableNames = $client.prepare("select name from sqlite_schema where type = 'table'").pluck().all();
  return Object.fromEntries(
    tableNames.map((name) => [name, $client.prepare(`select * from "${name}"`).all()]),
  );
}
