import Check from '@lucide/icons/icons/check';
import CupSoda from '@lucide/icons/icons/cup-soda';
import Ear from '@lucide/icons/icons/ear';
import Eye from '@lucide/icons/icons/eye';
import Flower2 from '@lucide/icons/icons/flower-2';
import Hand from '@lucide/icons/icons/hand';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { MainButton } from '../../ui/main-button';
import { ProgressRing } from '../../ui/progress-ring';
import { Screen } from '../../ui/screen';
import { useWakeLock } from '../../ui/use-wake-lock';
import { ReadAloudButton } from '../speech/read-aloud-button';
import { ActivityStage, useFigureSize } from './activity-parts';
import { RatingScreen, type FinishedSession } from './rating-screen';
import { useHapticCue } from './use-haptic-cue';

const STEPS = [
  { sense: 'see', icon: Eye },
  { sense: 'touch', icon: Hand },
  { sense: 'hear', icon: Ear },
  { sense: 'smell', icon: Flower2 },
  { sense: 'taste', icon: CupSoda },
] as const;

function SensesScreen({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  const size = useFigureSize() * 0.8;
  const [stepIndex, setStepIndex] = useState(0);
  const { sense, icon } = STEPS[stepIndex] ?? STEPS[0];
  const stepNumber = stepIndex + 1;
  const instruction = t(`calm.grounding.${sense}`);
  const hint = t(`calm.grounding.${sense}Hint`);
  useWakeLock();
  useHapticCue(sense);

  const showNextStep = () => (stepNumber < STEPS.length ? setStepIndex(stepNumber) : onFinish());
  return (
    <Screen
      kind="focus"
      title={t('calm.grounding.progress', { number: stepNumber, total: STEPS.length })}
      mainAction={
        <MainButton
          variant="calm"
          icon={Check}
          label={t('calm.grounding.done')}
          onPress={showNextStep}
        />
      }
      footer={
        <Row wrap>
          <Button grow={1} label={t('calm.grounding.skip')} onPress={showNextStep} />
          <Button grow={1} label={t('calm.finish')} onPress={onFinish} />
        </Row>
      }
    >
      <ActivityStage
        figure={
          <ProgressRing color="calm" size={size} fraction={stepNumber / STEPS.length}>
            <Icon glyph={icon} color="calm" size={size * 0.36} />
          </ProgressRing>
        }
        instruction={instruction}
        hint={hint}
      >
        <ReadAloudButton size="small" text={`${instruction}. ${hint}`} />
      </ActivityStage>
    </Screen>
  );
}

export function GroundingScreen() {
  const { clock, system } = useDevice();
  const [startedAt] = useState(clock.now);
  const [session, setSession] = useState<FinishedSession | null>(null);

  function finishSession(): void {
    const elapsedMs = Math.max(clock.now() - startedAt, 0);
    setSession({ id: system.createId(), startedAt, elapsedMs });
  }

  if (session) return <RatingScreen activity="grounding" session={session} />;
  return <SensesScreen onFinish={finishSession} />;
}
