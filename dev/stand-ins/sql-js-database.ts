import type { Database as SqlJsDatabase } from 'sql.js';

import type { Database } from '@/device/device-services';

function runAsynchronously<Result>(task: () => Result): Promise<Result> {
  return Promise.resolve().then(task);
}

/** Real SQLite, compiled to JavaScript. `onCommit` runs after each committed write. */
export function createSqlJsDatabase(
  connection: SqlJsDatabase,
  onCommit?: () => Promise<void>,
): Database {
  let isInTransaction = false;

  async function runWrite(write: () => unknown): Promise<void> {
    await runAsynchronously(write);
    if (!isInTransaction) await onCommit?.();
  }

  return {
    executeScript: (sql) => runWrite(() => connection.exec(sql)),
    runStatement: (sql, parameters) => runWrite(() => connection.run(sql, parameters)),
    queryRows: async <Row>(...query: Parameters<Database['queryRows']>) => {
      const [result] = await runAsynchronously(() => connection.exec(...query));
      const { columns = [], values = [] } = result ?? {};
      return values.map(
        (row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])) as Row,
      );
    },
    runTransaction: async (task) => {
      connection.exec('BEGIN');
      isInTransaction = true;
      try {
        await task();
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      } finally {
        isInTransaction = false;
      }
      await onCommit?.();
    },
  };
}
