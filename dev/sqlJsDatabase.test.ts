/** @jest-environment node */
import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from './sqlJsDatabase';

const INSERT_SQL = 'INSERT INTO notes (body) VALUES (?)';
const SELECT_SQL = 'SELECT body FROM notes ORDER BY rowid';

async function openDatabase(onCommit?: () => Promise<void>) {
  const { Database } = await initSqlJs();
  const database = new Database();
  database.run('CREATE TABLE notes (body TEXT NOT NULL)');
  return createSqlJsDatabase(database, onCommit);
}

describe('createSqlJsDatabase', () => {
  it.each([
    { parameterRows: [['a'], ['b']], expected: [{ body: 'a' }, { body: 'b' }] },
    { parameterRows: [], expected: [] },
  ])('runs a statement once for each of $parameterRows.length rows', async ({ parameterRows, expected }) => {
    const database = await openDatabase();

    await database.executeBatch([{ sql: INSERT_SQL, parameterRows }]);

    expect(await database.query(SELECT_SQL)).toEqual(expected);
  });

  it('runs a statement without parameterRows once', async () => {
    const database = await openDatabase();

    await database.executeBatch([{ sql: "INSERT INTO notes VALUES ('a')" }]);

    expect(await database.query(SELECT_SQL)).toEqual([{ body: 'a' }]);
  });

  it('binds query parameters as values', async () => {
    const database = await openDatabase();

    const rows = await database.query('SELECT ? AS a, ? AS b, ? AS c', ["O'Neil; --", 1.5, null]);

    expect(rows).toEqual([{ a: "O'Neil; --", b: 1.5, c: null }]);
  });

  it.each([INSERT_SQL, 'INSERT OR ROLLBACK INTO notes (body) VALUES (?)'])(
    'rolls back the batch and reports the cause when "%s" fails',
    async (sql) => {
      const database = await openDatabase();

      const write = database.executeBatch([{ sql, parameterRows: [['a'], [null]] }]);

      await expect(write).rejects.toThrow('NOT NULL constraint failed');
      expect(await database.query(SELECT_SQL)).toEqual([]);
    },
  );

  it('resolves a write and runs later calls only after onCommit has finished', async () => {
    const events: string[] = [];
    const database = await openDatabase(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      events.push('commit');
    });

    await Promise.all([
      database.executeBatch([{ sql: INSERT_SQL, parameterRows: [['a']] }]).then(() => events.push('write')),
      database.query(SELECT_SQL).then(() => events.push('query')),
    ]);

    expect(events).toEqual(['commit', 'write', 'query']);
  });

  it('rejects a write when onCommit fails', async () => {
    const database = await openDatabase(() => Promise.reject(new Error('Quota exceeded')));

    const write = database.executeBatch([{ sql: INSERT_SQL, parameterRows: [['a']] }]);

    await expect(write).rejects.toThrow('Quota exceeded');
  });
});
