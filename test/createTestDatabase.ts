import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from '../dev/sqlJsDatabase';

/** An empty in-memory SQLite database behind the app's interface. */
export async function createTestDatabase() {
  const { Database } = await initSqlJs();
  return createSqlJsDatabase(new Database());
}
