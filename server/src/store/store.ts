import type { SyncCursor } from '@steady/domain/api/records';
import type { ChangeSignal } from '@steady/domain/api/socket';

type Column<Row> = keyof Row & string;

export interface Table<Row> {
  /** The name in PostgreSQL. Columns are snake_case there and camelCase in rows. */
  name: string;
  primaryKey: readonly Column<Row>[];
  /** The columns that hold a person's id. Deleting that person deletes the row. */
  personColumns: readonly Column<Row>[];
  /** Never set; it lets the type checker infer `Row` from a table. */
  rowType?: Row;
}

export type AnyTable = Omit<Table<Record<string, unknown>>, 'rowType'>;

export interface Comparison<Value> {
  in?: readonly Value[];
  gt?: Value;
  gte?: Value;
  lt?: Value;
  lte?: Value;
  /** For a JSON column: a substring of what `JSON.stringify` wrote. It uses no index. */
  containsText?: string;
}

/** All conditions must hold. A plain value tests equality; an undefined one is an error. */
export type Filter<Row> = { [Name in keyof Row]?: Row[Name] | Comparison<Row[Name]> };

export interface FindOptions<Row> {
  orderBy?: Column<Row>;
  order?: 'asc' | 'desc';
  limit?: number;
}

interface GroupOptions<Row, GroupColumn> {
  groupColumns: readonly GroupColumn[];
  tupleColumns: readonly Column<Row>[];
  /** The most rows in all groups together. */
  limit?: number;
}

export type RowGroup<Row, GroupColumn extends keyof Row> = Pick<Row, GroupColumn> & {
  rowCount: number;
  /** The JSON text of an array that holds each row's `tupleColumns`, in no particular order. */
  tuples: string;
};

export interface Queries {
  find: <Row>(
    table: Table<Row>,
    filter: NoInfer<Filter<Row>>,
    options?: NoInfer<FindOptions<Row>>,
  ) => Promise<Row[]>;
  /** For bulk reads: the store serializes the rows, so the server handles none of them. */
  findGroups: <Row, GroupColumn extends Column<Row>>(
    table: Table<Row>,
    filter: NoInfer<Filter<Row>>,
    options: GroupOptions<NoInfer<Row>, GroupColumn>,
  ) => Promise<RowGroup<Row, GroupColumn>[]>;
  /** Faster than `put`. It fails if a primary key exists. */
  insert: <Row>(table: Table<Row>, rows: NoInfer<readonly Row[]>) => Promise<void>;
  /** Inserts, or replaces by primary key. */
  put: <Row>(table: Table<Row>, rows: NoInfer<readonly Row[]>) => Promise<void>;
  /** Changes existing rows only, so it cannot recreate a row that was just removed. */
  update: <Row>(
    table: Table<Row>,
    filter: NoInfer<Filter<Row>>,
    patch: NoInfer<Partial<Row>>,
  ) => Promise<void>;
  remove: <Row>(table: Table<Row>, filter: NoInfer<Filter<Row>>) => Promise<void>;
}

export interface JobRequest {
  name: string;
  payload: unknown;
  delayMs?: number;
  /** A waiting job with the same key takes the new payload and keeps its run time. */
  key?: string;
}

export interface WriteBatch {
  ownerId: string;
  entities: string[];
  previousCursor: SyncCursor;
  cursor: SyncCursor;
  sourceSessionId?: string;
}

/** It holds no record's data, because any PostgreSQL role that can connect can LISTEN. */
export type ServerSignal = ChangeSignal & { batch?: WriteBatch; page?: never };

/** Signals and jobs take effect only if the transaction commits. */
export interface Transaction extends Queries {
  /** Each of `keys` holds every column of the primary key. It reads no other row, unlike `in`. */
  findByKeys: <Row>(table: Table<Row>, keys: NoInfer<readonly Partial<Row>[]>) => Promise<Row[]>;
  notify: (accountIds: readonly string[], signal: ServerSignal) => Promise<void>;
  enqueue: (job: JobRequest) => Promise<void>;
}

export interface SignalListener {
  onSignal: (accountId: string, signal: ServerSignal) => void;
  /** The subscription was interrupted, so signals may have been lost. */
  onReconnect: () => void;
}

export interface Store extends Queries {
  /** Transactions that share a lock key run one at a time, across all servers. Never nest them. */
  transaction: <Result>(
    lockKeys: readonly string[],
    work: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  /** Resolves to the function that unsubscribes. */
  subscribe: (listener: SignalListener) => Promise<() => Promise<void>>;
  close: () => Promise<void>;
}
