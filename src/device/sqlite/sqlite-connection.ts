/** Excludes BLOBs, which expo-sqlite's browser build does not return intact. */
export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs any number of statements without parameters. */
  executeScript: (script: string) => Promise<void>;
  /** Runs one statement and returns its rows, each as an array of column values. */
  query: (statement: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
}

/** Calls `onBlocked` and keeps waiting if another browser tab holds the database. */
export type OpenDatabase = (name: string, onBlocked: () => void) => Promise<SqliteConnection>;
