import type { EntityName } from '@steady/domain/entities/registry';
import type { RecordRange } from '@steady/domain/records/range';
import type { RecordReader } from '@steady/domain/records/reader';
import type { RecordOf } from '@steady/domain/records/record';
import { useSubject, type Subject } from '../subject/subject';
import { trackEntityRead } from './query-client';
import type { Read } from './read';
import { useScopedQuery } from './use-scoped-query';

type LoadRecords<Value> = (reader: RecordReader) => Promise<Value>;

/** Runs `load` again whenever an entity that it read changes. `key` names `load` and its arguments. */
export function useSubjectQuery<Value>(
  { kind, ownerId, viewAs, reader }: Subject,
  key: readonly unknown[],
  load: LoadRecords<Value>,
): Read<Value> {
  const source = kind === 'linked' ? 'remote' : 'local';
  return useScopedQuery([source, ownerId, viewAs, ...key], ({ queryKey }) =>
    load({
      list(entity, range) {
        trackEntityRead(queryKey, entity);
        return reader.list(entity, range);
      },
      get(entity, id) {
        trackEntityRead(queryKey, entity);
        return reader.get(entity, id);
      },
    }),
  );
}

/** `useSubjectQuery` for the person whom the current screen is about. */
export function useRecordQuery<Value>(
  key: readonly unknown[],
  load: LoadRecords<Value>,
): Read<Value> {
  return useSubjectQuery(useSubject(), key, load);
}

export function useRecords<Name extends EntityName>(
  entity: Name,
  range?: RecordRange,
): Read<RecordOf<Name>[]> {
  return useRecordQuery(['list', entity, range], (reader) => reader.list(entity, range));
}

export function useRecord<Name extends EntityName>(
  entity: Name,
  id: string,
): Read<RecordOf<Name> | null> {
  return useRecordQuery(['get', entity, id], (reader) => reader.get(entity, id));
}
