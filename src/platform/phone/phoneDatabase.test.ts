import { NitroModules } from 'react-native-nitro-modules';

// The library's JavaScript layer and queue run for real, above a mock of its native object.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: { createHybridObject: jest.fn() } }));

function setUpDatabase() {
  const native = {
    open: jest.fn(),
    executeAsync: jest.fn().mockResolvedValue({ results: [] }),
    executeBatchAsync: jest.fn().mockResolvedValue({}),
  };
  let database;
  jest.isolateModules(() => {
    NitroModules.createHybridObject.mockReturnValue(native);
    database = require('./phoneDatabase').createPhoneDatabase();
  });
  return { database, native };
}

describe('createPhoneDatabase', () => {
  it('does not open the file before the first call', () => {
    expect(setUpDatabase().native.open).not.toHaveBeenCalled();
  });

  it('rejects a call when opening fails, and opens on the next call', async () => {
    const { database, native } = setUpDatabase();
    native.open.mockImplementationOnce(() => {
      throw new Error('disk is full');
    });

    await expect(database.query('SELECT 1')).rejects.toThrow('disk is full');
    await expect(database.query('SELECT 1')).resolves.toEqual([]);
  });

  it('binds the parameters and resolves to the rows', async () => {
    const { database, native } = setUpDatabase();
    native.executeAsync.mockResolvedValue({ results: [{ id: 'a' }] });

    await expect(database.query('SELECT ? AS id', ['a'])).resolves.toEqual([{ id: 'a' }]);
    expect(native.executeAsync).toHaveBeenCalledWith('pinyon.sqlite', 'SELECT ? AS id', ['a']);
  });

  it('sends one batch without the statements that have no parameter rows', async () => {
    const { database, native } = setUpDatabase();

    await database.executeBatch([
      { sql: 'DELETE FROM sites' },
      { sql: 'INSERT INTO favorites VALUES (?)', parameterRows: [] },
      { sql: 'INSERT INTO sites VALUES (?)', parameterRows: [['a'], [null]] },
    ]);

    expect(native.executeBatchAsync).toHaveBeenCalledWith('pinyon.sqlite', [
      { query: 'DELETE FROM sites' },
      { query: 'INSERT INTO sites VALUES (?)', params: [['a'], [null]] },
    ]);
  });

  it('does not send an empty batch', async () => {
    const { database, native } = setUpDatabase();
    await database.executeBatch([{ sql: 'INSERT INTO sites VALUES (?)', parameterRows: [] }]);
    expect(native.executeBatchAsync).not.toHaveBeenCalled();
  });

  it('runs a query after the batch that was started before it', async () => {
    const { database, native } = setUpDatabase();
    let rows = [];
    native.executeBatchAsync.mockImplementation(async () => {
      await new Promise(setImmediate);
      rows = [{ id: 'a' }];
    });
    native.executeAsync.mockImplementation(async () => ({ results: rows }));

    void database.executeBatch([{ sql: "INSERT INTO sites VALUES ('a')" }]);

    await expect(database.query('SELECT id FROM sites')).resolves.toEqual([{ id: 'a' }]);
  });
});
