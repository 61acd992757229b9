import { createHash } from 'node:crypto';
import type pg from 'pg';
import { memoizeText } from './memoize';

export interface Statement {
  text: string;
  values?: unknown[];
  /** Set it if the best plan depends on `values`. Other statements are prepared once a connection. */
  needsCustomPlan?: boolean;
}

/** Resolves to the rows, with their column names in camelCase. */
export type RunStatement = (statement: Statement) => Promise<unknown[]>;

const toCamelCase = memoizeText((columnName) =>
  columnName.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
);

const getStatementName = memoizeText((text) =>
  createHash('sha256').update(text).digest('base64url'),
);

/** Statements that start together leave in one packet, and wake PostgreSQL once. */
function corkUntilNextTick({ connection: { stream } }: pg.PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

async function runStatement(client: pg.PoolClient, statement: Statement): Promise<unknown[]> {
  const { text, values, needsCustomPlan } = statement;
  const name = needsCustomPlan ? undefined : getStatementName(text);
  corkUntilNextTick(client);
  const { fields, rows } = await client.query<unknown[]>({ name, text, values, rowMode: 'array' });
  const keys = fields.map((field) => toCamelCase(field.name));
  return rows.map((cells) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = cells[index]));
    return row;
  });
}

/** Runs `work` on one connection. Statements that it starts together share one round trip. */
export async function withConnection<Result>(
  pool: pg.Pool,
  work: (run: RunStatement) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let firstError: unknown;
  try {
    return await work((statement) =>
      runStatement(client, statement).catch((error: unknown) => {
        // Later statements of a failed transaction report only that it has failed.
        firstError ??= error;
        throw firstError;
      }),
    );
  } finally {
    // A failure can leave an open transaction, or mean that a migration has invalidated the
    // prepared statements, so it closes the connection.
    client.release(firstError !== undefined);
  }
}
