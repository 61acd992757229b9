import type { CardLibrary } from '@steady/domain/cards/card-library';
import { useViewer } from '../../data/subject/viewer';
import { useIsQuiet } from './quiet-mode';

export function useSpeaksOnTap({ settings }: CardLibrary): boolean {
  const { sound } = useViewer().preferences;
  const isQuiet = useIsQuiet();
  return sound && settings.speaksOnTap && !isQuiet;
}
