import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Long enough for the result of the last read to be drawn. */
const SETTLE_DELAY_MS = 50;

async function waitForFirstReads(client: QueryClient): Promise<void> {
  // The screen starts its reads in effects that run later in the same commit.
  await Promise.resolve();
  const queries = client.getQueryCache().findAll({ queryKey: ['local'] });
  await Promise.allSettled(queries.flatMap(({ promise }) => promise ?? []));
}

/** True once the first screen has its data. Other work waits for it, so that they do not compete. */
export function useAreFirstReadsDone(): boolean {
  const client = useQueryClient();
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    void waitForFirstReads(client).then(() =>
      setTimeout(() => setIsSettled(true), SETTLE_DELAY_MS),
    );
  }, [client]);

  return isSettled;
}
