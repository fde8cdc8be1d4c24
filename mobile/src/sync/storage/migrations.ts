import type { Database } from '@/device/device-services';

// `PRAGMA user_version` counts the scripts that have run. Append a script; never edit one.
export const MIGRATIONS = [
  `CREATE TABLE setting (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE cache (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE queue_entry (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     queue TEXT NOT NULL,
     id TEXT NOT NULL UNIQUE,
     created_at TEXT NOT NULL,
     payload TEXT NOT NULL,
     team_names TEXT NOT NULL,
     attempts INTEGER NOT NULL DEFAULT 0,
     status TEXT NOT NULL DEFAULT 'pending',
     code TEXT
   );`,
];

export async function migrateDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  for (const [index, script] of migrations.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await database.runTransaction(() =>
      database.executeScript(`${script} PRAGMA user_version = ${index + 1};`),
    );
  }
}
