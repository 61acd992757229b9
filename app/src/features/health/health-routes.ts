import type { DoseOccurrence } from '@steady/domain/health/dose-occurrences';
import { router } from 'expo-router';
import { useSubject } from '../../data/subject/subject';

export function getDosePath({ id, date }: Pick<DoseOccurrence, 'id' | 'date'>): string {
  return `doses/${id}?date=${date}`;
}

/** Opens `path` under the current subject's `/health`. */
export function useOpenHealthRoute(): (path: string) => void {
  const { basePath } = useSubject();
  return (path) => router.push(`${basePath}/health/${path}`);
}
