import { indexLogEntries, searchLogEntries, type LogEntry } from '@steady/domain/health/log-search';
import { useState } from 'react';
import { mapRead, type Read } from '../../../data/queries/read';
import { useRecordQuery, useRecords } from '../../../data/queries/use-records';

const RECENT_ENTRY_COUNT = 50;

export function useRecentLogEntries(): Read<LogEntry[]> {
  return useRecords('dailyLog', { order: 'desc', limit: RECENT_ENTRY_COUNT });
}

/** The entries that match `query`, newest first. Older ones are read only after `loadAllEntries`. */
export function useLogEntries(query: string) {
  const [needsAllEntries, setNeedsAllEntries] = useState(false);
  const recentRead = useRecentLogEntries();
  const indexRead = useRecordQuery(['logIndex', needsAllEntries], async (reader) =>
    indexLogEntries(needsAllEntries ? await reader.list('dailyLog', { order: 'desc' }) : []),
  );
  const showsRecent = !needsAllEntries || (query === '' && indexRead.status === 'loading');

  return {
    read: showsRecent ? recentRead : mapRead(indexRead, (index) => searchLogEntries(index, query)),
    loadAllEntries: () => setNeedsAllEntries(true),
  };
}
