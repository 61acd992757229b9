import type { CalmActivity } from '@steady/domain/entities/support';
import { getValueAt } from '@steady/domain/schedule/timeline';
import { SECOND_MS } from '@steady/domain/time/clock';
import { getLocalDate } from '@steady/domain/time/zone';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { useZones } from '../../data/subject/subject-provider';
import { joinDetails } from '../../i18n/join-details';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useShowMessage } from '../../ui/messages';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import { Picture } from '../pictures/picture';
import { useHapticCue } from './use-haptic-cue';

const RATINGS = [
  { rating: 1, word: 'veryBad', picture: 'confounded-face' },
  { rating: 2, word: 'bad', picture: 'slightly-frowning-face' },
  { rating: 3, word: 'inBetween', picture: 'neutral-face' },
  { rating: 4, word: 'good', picture: 'slightly-smiling-face' },
  { rating: 5, word: 'veryGood', picture: 'smiling-face-with-smiling-eyes' },
] as const;
const MAX_LOW_RATING = 2;

export interface FinishedSession {
  id: string;
  startedAt: number;
  elapsedMs: number;
}

type RatingButtonProps = (typeof RATINGS)[number] & { onPress: () => Promise<void> };

function RatingButton({ rating, word, picture, onPress }: RatingButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = joinDetails(String(rating), t(`calm.rating.words.${word}`));
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        padding: 12,
        borderRadius: RADIUS.control,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.surface,
      }}
    >
      <Picture picture={picture} size={44} />
      <Text variant="heading">{label}</Text>
    </Touchable>
  );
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
        {RATINGS.map((option) => (
          <RatingButton key={option.rating} {...option} onPress={() => saveRating(option.rating)} />
        ))}
      </Column>
    </Screen>
  );
}
