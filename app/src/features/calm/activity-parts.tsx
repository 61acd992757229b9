import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import type { TimedSession } from './use-timed-session';

const MAX_FIGURE_SIZE = 300;

/** The diameter of the circle or ring: it leaves room for the words on a small phone. */
export function useFigureSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(MAX_FIGURE_SIZE, width - 64, height * 0.38);
}

interface ActivityStageProps {
  figure: ReactNode;
  instruction: string;
  hint: string;
  children?: ReactNode;
}

/** The middle of a running activity: one figure and one instruction. */
export function ActivityStage({ figure, instruction, hint, children }: ActivityStageProps) {
  useAnnouncement(instruction);
  return (
    <Column gap={24} style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
      {figure}
      <Column gap={8} style={{ maxWidth: '100%' }}>
        <Text centered role="status" variant="title">
          {instruction}
        </Text>
        <Text centered color="softInk">
          {hint}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function SessionControls({ session }: { session: TimedSession }) {
  const { t } = useTranslation();
  const buttonProps = { size: 'large', grow: 1, style: { minWidth: '48%' } } as const;
  return (
    <Row wrap>
      <Button
        {...buttonProps}
        icon={session.isPaused ? Play : Pause}
        label={t(session.isPaused ? 'calm.resume' : 'calm.pause')}
        onPress={session.togglePause}
      />
      <Button {...buttonProps} label={t('calm.finish')} onPress={session.finishEarly} />
    </Row>
  );
}
