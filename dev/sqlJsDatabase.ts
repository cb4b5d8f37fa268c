import type { Database } from 'sql.js';

import type { SqlDatabase, SqlStatement, SqlValue } from '../src/platform/sqlDatabase';

function readRows<Row>(database: Database, sql: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** Like the phone's SQLite library, this compiles only the first statement in `sql`. */
function runStatement(database: Database, { sql, parameterRows = [[]] }: SqlStatement): void {
  const statement = database.prepare(sql);
  try {
    for (const parameters of parameterRows) statement.run(parameters);
  } finally {
    statement.free();
  }
}

function rollBackTransaction(database: Database): void {
  try {
    database.run('ROLLBACK');
  } catch {
    // SQLite has already rolled back after some errors, such as SQLITE_FULL.
  }
}

function runTransaction(database: Database, statements: SqlStatement[]): void {
  database.run('BEGIN');
  try {
    for (const statement of statements) runStatement(database, statement);
    database.run('COMMIT');
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  }
}

/** `onCommit` runs after each transaction. The write and all later calls wait for it. */
export function createSqlJsDatabase(database: Database, onCommit?: () => Promise<void>): SqlDatabase {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    query: <Row>(sql: string, parameters: SqlValue[] = []) =>
      enqueueOperation(() => readRows<Row>(database, sql, parameters)),
    executeBatch: (statements) =>
      enqueueOperation(() => {
        runTransaction(database, statements);
        return onCommit?.();
      }),
  };
}
