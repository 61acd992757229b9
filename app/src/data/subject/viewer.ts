import type { Preferences } from '@steady/domain/entities/person';
import { createRequiredContext } from '../../required-context';
import type { Subject } from './subject';

/** The person holding the device. Language, text size and motion follow them, not the subject. */
export interface Viewer {
  subject: Subject;
  /** What applies now. Quiet mode overrides some of `savedPreferences`. */
  preferences: Preferences;
  savedPreferences: Preferences;
  /** The device is locked to this person. Screens hide every control that edits. */
  isSimpleMode: boolean;
  updatePreferences: (patch: Partial<Preferences>) => Promise<void>;
}

export const [ViewerContext, useViewer] = createRequiredContext<Viewer>('ViewerContext');
