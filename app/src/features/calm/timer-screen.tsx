import { formatRemainingTime } from '@steady/domain/calm/countdown';
import { MINUTE_MS, SECOND_MS } from '@steady/domain/time/clock';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useSubject } from '../../data/subject/subject';
import { ChoiceField } from '../../ui/fields/choice-field';
import { ProgressRing } from '../../ui/progress-ring';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { ActivityStage, SessionControls, useFigureSize } from './activity-parts';
import { RatingScreen } from './rating-screen';
import { SetupScreen } from './setup-screen';
import { useTimedSession, type StoredSession, type TimedSession } from './use-timed-session';

const MINUTE_COUNTS = [1, 2, 5, 10, 15, 20, 30, 60];
const minuteCountValue: LocalValue<number> = {
  key: 'calm.timerMinutes',
  isPerPerson: true,
  defaultValue: 5,
};

function RunningScreen({ session }: { session: TimedSession }) {
  const { t } = useTranslation();
  const size = useFigureSize();
  const ringStepMs = useTheme().reduceMotion ? MINUTE_MS : SECOND_MS;
  const remainingMs = session.durationMs - session.elapsedMs;
  const fraction = (Math.ceil(remainingMs / ringStepMs) * ringStepMs) / session.durationMs;
  return (
    <Screen
      kind="focus"
      title={t('calm.timer.title')}
      mainAction={<SessionControls session={session} />}
    >
      <ActivityStage
        figure={
          <ProgressRing color="calm" size={size} fraction={fraction}>
            <Text
              role="timer"
              variant="title"
              style={{ fontSize: size / 5, lineHeight: size / 4, fontVariant: ['tabular-nums'] }}
            >
              {formatRemainingTime(remainingMs)}
            </Text>
          </ProgressRing>
        }
        instruction={t(session.isPaused ? 'calm.paused' : 'calm.timer.instruction')}
        hint={t('calm.timer.endsSilently')}
      />
    </Screen>
  );
}

/** The timer is stored on the device, so it runs on while the user is elsewhere or the app is closed. */
export function TimerScreen() {
  const { t } = useTranslation();
  const { ownerId } = useSubject();
  const sessionValue = useMemo<LocalValue<StoredSession | null>>(
    () => ({ key: `calm.timer.${ownerId}`, defaultValue: null }),
    [ownerId],
  );
  const [minuteCount, setMinuteCount] = useLocalValue(minuteCountValue);
  const [storedSession, setStoredSession] = useLocalValue(sessionValue);
  const { session, startSession } = useTimedSession(storedSession, setStoredSession);

  // However the user leaves a finished timer, it does not ask for its rating again.
  const isFinished = session?.isFinished;
  const clearSession = useEffectEvent(() => setStoredSession(null));
  useEffect(() => (isFinished ? () => clearSession() : undefined), [isFinished]);

  if (session?.isFinished) return <RatingScreen activity="timer" session={session} />;
  if (session) return <RunningScreen session={session} />;
  return (
    <SetupScreen activity="timer" onStart={() => startSession(minuteCount * MINUTE_MS)}>
      <ChoiceField
        label={t('calm.timer.length')}
        options={MINUTE_COUNTS.map((count) => ({
          value: count,
          label: t('common.minutes', { count }),
        }))}
        value={minuteCount}
        onChange={setMinuteCount}
      />
    </SetupScreen>
  );
}
