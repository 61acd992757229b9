import type { JobRequest, SignalListener, Store, Transaction } from '@steady/server/store/store';
import { createMemoryQueries, getRows, type TableRows } from './memory-queries';

/** The stand-in for PostgreSQL. The real server runs on it, so no rule exists twice. */
export function createMemoryStore(committed: TableRows, addJob: (job: JobRequest) => void): Store {
  const listeners = new Set<SignalListener>();
  const lockHolders = new Map<string, Promise<unknown>>();

  async function runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>) {
    const overlay: TableRows = new Map();
    const commitEffects: (() => void)[] = [];
    const deferEffect = (effect: () => void) => Promise.resolve(void commitEffects.push(effect));

    const result = await work({
      ...createMemoryQueries(committed, overlay),
      enqueue: (job) => deferEffect(() => addJob(job)),
      notify: (accountIds, signal) =>
        deferEffect(() => {
          for (const listener of listeners) {
            for (const accountId of accountIds) listener.onSignal(accountId, signal);
          }
        }),
    });

    for (const [name, rows] of overlay) {
      for (const [key, row] of rows) {
        if (row) getRows(committed, name).set(key, row);
        else getRows(committed, name).delete(key);
      }
    }
    for (const runEffect of commitEffects) runEffect();
    return result;
  }

  return {
    find: (table, filter, options) => runTransaction(({ find }) => find(table, filter, options)),
    findGroups: (table, filter, options) =>
      runTransaction(({ findGroups }) => findGroups(table, filter, options)),
    insert: (table, rows) => runTransaction(({ insert }) => insert(table, rows)),
    put: (table, rows) => runTransaction(({ put }) => put(table, rows)),
    update: (table, filter, patch) => runTransaction(({ update }) => update(table, filter, patch)),
    remove: (table, filter) => runTransaction(({ remove }) => remove(table, filter)),

    transaction(lockKeys, work) {
      const earlierHolders = lockKeys.flatMap((key) => lockHolders.get(key) ?? []);
      const result = Promise.allSettled(earlierHolders).then(() => runTransaction(work));
      for (const key of lockKeys) lockHolders.set(key, result);
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return Promise.resolve(() => Promise.resolve(void listeners.delete(listener)));
    },
    close: () => Promise.resolve(),
  };
}
