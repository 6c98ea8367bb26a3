import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { RecordStorage } from "@/services/record-storage/types";

const openDatabase = async (): Promise<SQLiteDatabase> => {
  const database = await openDatabaseAsync("cache.db");
  await database.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = NORMAL;
    CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `);
  return database;
};

export const createSqliteRecordStorage = (): RecordStorage => {
  let database: Promise<SQLiteDatabase> | undefined;
  let lastQuery: Promise<unknown> = Promise.resolve();

  // expo-sqlite may reorder concurrent queries, and the last write of a key must win.
  const runInOrder = <Result>(query: (database: SQLiteDatabase) => Promise<Result>) => {
    const result = lastQuery.then(async () => {
      database ??= openDatabase();
      return query(await database);
    });
    lastQuery = result.catch(() => undefined);
    return result;
  };

  const executeStatement = async (statement: string, ...parameters: string[]) => {
    await runInOrder((connection) => connection.runAsync(statement, parameters));
  };

  return {
    readByPrefix: async (prefix) => {
      const rows = await runInOrder((connection) =>
        connection.getAllAsync<{ key: string; value: string }>(
          "SELECT key, value FROM records WHERE key GLOB ?",
          `${prefix}*`,
        ),
      );
      return rows.map(({ key, value }) => [key, value]);
    },
    write: (key, value) =>
      executeStatement("REPLACE INTO records (key, value) VALUES (?, ?)", key, value),
    remove: (key) => executeStatement("DELETE FROM records WHERE key = ?", key),
    clear: () => executeStatement("DELETE FROM records"),
  };
};
