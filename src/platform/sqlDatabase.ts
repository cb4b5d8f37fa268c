export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  /** The statement runs once for each row: never for an empty list, and once unbound when omitted. */
  parameterRows?: SqlValue[][];
}

/** Calls run in the order in which they were made. */
export interface SqlDatabase {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs all statements in one transaction, and resolves once the transaction is durable. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
