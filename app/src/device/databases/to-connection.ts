import type { DB } from '@op-engineering/op-sqlite';
import type { SqlConnection, SqlValue } from './types';

export function toConnection(database: DB): SqlConnection {
  return {
    execute: async <Row>(sql: string, parameters?: SqlValue[]) =>
      (await database.execute(sql, parameters)).rows as Row[],
    async executeBatch(statements) {
      // On a phone, op-sqlite rejects an empty batch.
      if (statements.length > 0) await database.executeBatch(statements);
    },
    close: () => database.closeAsync(),
  };
}
