import { useMemo } from 'react';
import type { LocalValue } from '../../data/local-values/local-values';
import type { Read } from '../../data/queries/read';
import { useSubjectQuery } from '../../data/queries/use-records';
import { useWorkspace } from '../../data/session/session-context';
import { createLocalSubject } from '../../data/subject/subject';
import type { LocationAccess } from '../../device/location/types';
import { loadRecordingMode, type RecordingMode } from './location-history';

export type RecordingProblem = Exclude<LocationAccess, 'granted'> | 'startFailed';

/** Why this device cannot record, as found by the latest attempt to start. */
export const recordingProblemValue: LocalValue<RecordingProblem | null> = {
  key: 'locationRecordingProblem',
  defaultValue: null,
  isMemoryOnly: true,
};

/** The mode of the signed-in person, whichever profile is using the device. */
export function useRecordingMode(): Read<RecordingMode> {
  const workspace = useWorkspace();
  const subject = useMemo(() => createLocalSubject(workspace, workspace.personId), [workspace]);
  return useSubjectQuery(subject, ['recordingMode'], (reader) =>
    loadRecordingMode(reader, workspace),
  );
}
