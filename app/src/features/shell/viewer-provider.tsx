import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { useMemo, type ReactNode } from 'react';
import { activeProfileIdValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { isSimpleModeValue } from '../../data/profiles/switch-profile';
import { getReadValue } from '../../data/queries/read';
import { useSubjectQuery } from '../../data/queries/use-records';
import { useWorkspace } from '../../data/session/session-context';
import { getDefaultPreferences } from '../../data/subject/default-preferences';
import { createLocalSubject } from '../../data/subject/subject';
import { SubjectProvider } from '../../data/subject/subject-provider';
import { ViewerContext, type Viewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { useIsQuiet } from '../cards/quiet-mode';
import { AppearanceProvider } from './appearance-provider';

const QUIET_PREFERENCES = {
  theme: 'dark',
  sound: false,
  haptics: false,
  reduceMotion: true,
} as const;

export function ViewerProvider({ children }: { children: ReactNode }) {
  const { system } = useDevice();
  const workspace = useWorkspace();
  const [activeProfileId] = useLocalValue(activeProfileIdValue);
  const ownerId = activeProfileId ?? workspace.personId;
  const subject = useMemo(() => createLocalSubject(workspace, ownerId), [workspace, ownerId]);
  const read = useSubjectQuery(subject, ['viewer'], (reader) =>
    reader.get('preferences', SINGLETON_ID),
  );
  const storedPreferences = getReadValue(read);
  const isQuiet = useIsQuiet();
  const [isSimpleMode] = useLocalValue(isSimpleModeValue);

  const viewer = useMemo((): Viewer => {
    const savedPreferences = storedPreferences ?? getDefaultPreferences(system);
    const preferences = isQuiet ? { ...savedPreferences, ...QUIET_PREFERENCES } : savedPreferences;
    return {
      subject,
      preferences,
      savedPreferences,
      isSimpleMode,
      updatePreferences: (patch) =>
        subject.writeEdits([
          {
            entity: 'preferences',
            id: SINGLETON_ID,
            data: { language: preferences.language, ...patch },
          },
        ]),
    };
  }, [subject, storedPreferences, system, isQuiet, isSimpleMode]);

  if (read.status === 'loading') return null;
  return (
    <ViewerContext key={ownerId} value={viewer}>
      <AppearanceProvider preferences={viewer.preferences}>
        <SubjectProvider subject={subject}>{children}</SubjectProvider>
      </AppearanceProvider>
    </ViewerContext>
  );
}
