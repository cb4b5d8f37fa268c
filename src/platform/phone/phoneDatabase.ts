import { open, type BatchQueryCommand, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';

import type { SqlDatabase, SqlValue } from '../sqlDatabase';

const DATABASE_NAME = 'pinyon.sqlite';

/** Opens the file on first use, so that a failure rejects that call and the next call tries again. */
export function createPhoneDatabase(): SqlDatabase {
  let connection: NitroSQLiteConnection | undefined;
  const getConnection = () => (connection ??= open({ name: DATABASE_NAME }));

  return {
    async query<Row>(sql: string, parameters?: SqlValue[]) {
      const result = await getConnection().executeAsync(sql, parameters);
      // `results` is a native getter, which would convert every row a second time.
      return result.rows._array as Row[];
    },

    async executeBatch(statements) {
      // The library runs a command with empty `params` once, and rejects an empty batch.
      const commands: BatchQueryCommand[] = statements
        .filter(({ parameterRows }) => parameterRows?.length !== 0)
        .map(({ sql, parameterRows }) => ({ query: sql, params: parameterRows }));
      if (commands.length > 0) await getConnection().executeBatchAsync(commands);
    },
  };
}
