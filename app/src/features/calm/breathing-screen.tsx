import {
  BREATHING_PACES,
  getBreathDurationMs,
  getBreathState,
  type BreathingPace,
} from '@steady/domain/calm/breathing';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { ChoiceField } from '../../ui/fields/choice-field';
import { Screen } from '../../ui/screen';
import { ActivityStage, SessionControls } from './activity-parts';
import { BreathingCircle } from './breathing-circle';
import { RatingScreen } from './rating-screen';
import { SetupScreen } from './setup-screen';
import { useHapticCue } from './use-haptic-cue';
import { useTimedSession, type StoredSession, type TimedSession } from './use-timed-session';

const PACES = Object.keys(BREATHING_PACES) as BreathingPace[];
const BREATH_COUNTS = [4, 8, 16, 30];

interface BreathingOptions {
  pace: BreathingPace;
  breathCount: number;
}

const optionsValue: LocalValue<BreathingOptions> = {
  key: 'calm.breathingOptions',
  isPerPerson: true,
  defaultValue: { pace: 'slow', breathCount: 8 },
};

function RunningScreen({
  session,
  pace,
  breathCount,
}: BreathingOptions & { session: TimedSession }) {
  const { t } = useTranslation();
  const breath = getBreathState(pace, session.elapsedMs);
  useHapticCue(breath.phase);
  return (
    <Screen
      kind="focus"
      title={t('calm.breathing.progress', { number: breath.breathNumber, total: breathCount })}
      mainAction={<SessionControls session={session} />}
    >
      <ActivityStage
        figure={<BreathingCircle breath={breath} isPaused={session.isPaused} />}
        instruction={t(session.isPaused ? 'calm.paused' : `calm.breathing.${breath.phase}`)}
        hint={t('calm.canStop')}
      />
    </Screen>
  );
}

export function BreathingScreen() {
  const { t } = useTranslation();
  const [options, setOptions] = useLocalValue(optionsValue);
  const [storedSession, setStoredSession] = useState<StoredSession | null>(null);
  const { session, startSession } = useTimedSession(storedSession, setStoredSession);

  if (session?.isFinished) return <RatingScreen activity="breathing" session={session} />;
  if (session) return <RunningScreen session={session} {...options} />;

  const phaseSeconds = BREATHING_PACES[options.pace];
  const durationMs = getBreathDurationMs(options.pace) * options.breathCount;
  return (
    <SetupScreen activity="breathing" onStart={() => startSession(durationMs)}>
      <ChoiceField
        label={t('calm.breathing.pace')}
        hint={t(
          phaseSeconds.hold > 0 ? 'calm.breathing.paceHintWithHold' : 'calm.breathing.paceHint',
          phaseSeconds,
        )}
        options={PACES.map((pace) => ({ value: pace, label: t(`calm.breathing.paces.${pace}`) }))}
        value={options.pace}
        onChange={(pace) => setOptions({ ...options, pace })}
      />
      <ChoiceField
        label={t('calm.breathing.breathCount')}
        hint={t('calm.breathing.duration', {
          count: Math.max(Math.round(durationMs / MINUTE_MS), 1),
        })}
        options={BREATH_COUNTS.map((count) => ({ value: count, label: String(count) }))}
        value={options.breathCount}
        onChange={(breathCount) => setOptions({ ...options, breathCount })}
      />
    </SetupScreen>
  );
}
