import type { EntityName } from '@steady/domain/entities/registry';
import type { RecordRange } from '@steady/domain/records/range';
import type { RecordOf } from '@steady/domain/records/record';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { mapRead, type Read } from './read';
import { useRecords } from './use-records';

interface Pages<Name extends EntityName> {
  records: RecordOf<Name>[];
  pageCount: number;
  hasMore: boolean;
}

/** The first records of `range`. Those already read stay on screen while the next page loads. */
export function usePagedRecords<Name extends EntityName>(
  entity: Name,
  range: RecordRange,
  pageSize: number,
) {
  const rangeKey = hashKey([entity, range]);
  const [previous, setPrevious] = useState<{ rangeKey: string; pages: Pages<Name> } | null>(null);
  const previousPages = previous?.rangeKey === rangeKey ? previous.pages : null;
  const pageCount = (previousPages?.pageCount ?? 0) + 1;
  const limit = pageCount * pageSize;
  const latest = mapRead(useRecords(entity, { ...range, limit: limit + 1 }), (records) => ({
    records: records.slice(0, limit),
    pageCount,
    hasMore: records.length > limit,
  }));
  const read: Read<Pages<Name>> =
    latest.status === 'loading' && previousPages
      ? { status: 'ready', value: previousPages }
      : latest;

  function loadNextPage(): void {
    if (latest.status === 'ready' && latest.value.hasMore)
      setPrevious({ rangeKey, pages: latest.value });
  }
  return { read, loadNextPage };
}
