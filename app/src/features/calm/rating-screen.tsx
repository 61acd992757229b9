import type { CalmActivity } from '@steady/domain/entities/support';
import { getValueAt } from '@steady/domain/schedule/timeline';
import { SECOND_MS } from '@steady/domain/time/clock';
import { getLocalDate } from '@steady/domain/time/zone';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { useZones } from '../../data/subject/subject-provider';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useShowMessage } from '../../ui/messages';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { useAnnouncement } from '../../ui/use-announcement';
import { useHapticCue } from './use-haptic-cue';

/** The words of the ratings 1 to 5. */
const RATING_WORDS = ['veryBad', 'bad', 'inBetween', 'good', 'veryGood'] as const;
const MAX_LOW_RATING = 2;

export interface FinishedSession {
  id: string;
  startedAt: number;
  elapsedMs: number;
}

interface RatingScreenProps {
  activity: CalmActivity;
  session: FinishedSession;
}

export function RatingScreen({ activity, session }: RatingScreenProps) {
  const { t } = useTranslation();
  const { writeEdits } = useSubject();
  const zones = useZones();
  const showMessage = useShowMessage();
  const { id, startedAt, elapsedMs } = session;
  useHapticCue(id);
  useAnnouncement(t('calm.rating.question'));

  function saveSession(afterRating: number | null): Promise<void> {
    const date = getLocalDate(startedAt, getValueAt(zones, startedAt));
    const durationSec = Math.round(elapsedMs / SECOND_MS);
    const data = { activity, date, startedAt, durationSec, afterRating };
    return writeEdits([{ entity: 'calmSession', id, data }]);
  }

  // The session counts even with no rating. If storage is failing, saving a rating reports it.
  const saveUnratedSession = useEffectEvent(() => saveSession(null).catch(() => undefined));
  useEffect(() => void saveUnratedSession(), []);

  async function saveRating(rating: number): Promise<void> {
    await saveSession(rating);
    showMessage({
      text: t(rating > MAX_LOW_RATING ? 'calm.rating.saved' : 'calm.rating.savedLow'),
    });
    navigateBack();
  }

  return (
    <Screen
      title={t('calm.rating.question')}
      subtitle={t(`calm.${activity}.finished`)}
      footer={<Button label={t('calm.rating.skip')} onPress={navigateBack} />}
    >
      <Column gap={8}>
        {RATING_WORDS.map((word, index) => (
          <Button
            key={word}
            size="large"
            label={`${index + 1} · ${t(`calm.rating.words.${word}`)}`}
            onPress={() => saveRating(index + 1)}
            style={{ justifyContent: 'flex-start' }}
          />
        ))}
      </Column>
    </Screen>
  );
}
