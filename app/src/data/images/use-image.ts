import { SECOND_MS } from '@steady/domain/time/clock';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspace } from '../session/session-context';
import { useSubject } from '../subject/subject';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/**
 * The data URI of one of the subject's images; null until it arrives. It is cached only while it is
 * mounted, so a linked person's image leaves memory with the record that shows it.
 */
export function useImage(imageId: string): string | null {
  const { images } = useWorkspace();
  const subject = useSubject();
  const { data = null, refetch } = useQuery({
    queryKey: ['image', subject.ownerId, subject.viewAs, imageId],
    queryFn: () => images.readImage(subject, imageId),
    refetchInterval: ({ state }) => (state.data ? false : RETRY_INTERVAL_MS),
  });

  useEffect(
    () =>
      images.subscribe((storedId) => {
        if (storedId === imageId) void refetch();
      }),
    [images, imageId, refetch],
  );
  return data;
}
