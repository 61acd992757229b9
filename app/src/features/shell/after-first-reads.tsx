import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

/** Long enough for the result of the last read to be drawn. */
const SETTLE_DELAY_MS = 50;

/** Mounts `children` once the first screen has its data, so that they do not compete with it. */
export function AfterFirstReads({ children }: { children: ReactNode }) {
  const client = useQueryClient();
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    const firstReads = client.getQueryCache().findAll({ queryKey: ['local'] });
    void Promise.allSettled(firstReads.flatMap(({ promise }) => promise ?? [])).then(() =>
      setTimeout(() => setIsSettled(true), SETTLE_DELAY_MS),
    );
  }, [client]);

  return isSettled && children;
}
