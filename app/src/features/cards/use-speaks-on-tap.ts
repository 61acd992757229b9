import type { CardLibrary } from '@steady/domain/cards/card-library';
import { useViewer } from '../../data/subject/viewer';
import { useIsQuiet } from './quiet-mode';

export function useSpeaksOnTap({ settings }: CardLibrary): boolean {
  const { preferences, isSimpleMode } = useViewer();
  const isQuiet = useIsQuiet();
  return preferences.sound && (settings.speaksOnTap || isSimpleMode) && !isQuiet;
}
