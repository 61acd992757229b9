import Pause from '@lucide/icons/icons/pause';
import Play from '@lucide/icons/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { MainButton } from '../../ui/main-button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import type { TimedSession } from './use-timed-session';

const MAX_FIGURE_SIZE = 300;

/** The diameter of the circle or ring: it leaves space for the text on a small phone. */
export function useFigureSize(): number {
  const { width, height } = useWindowDimensions();
  const heightRatio = useTheme().isLargeText ? 0.28 : 0.38;
  return Math.min(MAX_FIGURE_SIZE, width - 64, height * heightRatio);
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
        <Text centered role="status" variant="title" maxScale={1.6}>
          {instruction}
        </Text>
        <Text centered color="mutedForeground">
          {hint}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function SessionControls({ session }: { session: TimedSession }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const pauseIcon = session.isPaused ? Play : Pause;
  const buttonProps = { variant: 'secondary', grow: 1, style: { minWidth: '48%' } } as const;
  return (
    <Row wrap>
      <MainButton
        {...buttonProps}
        icon={isLargeText ? undefined : pauseIcon}
        label={t(session.isPaused ? 'calm.resume' : 'calm.pause')}
        onPress={session.togglePause}
      />
      <MainButton {...buttonProps} label={t('calm.finish')} onPress={session.finishEarly} />
    </Row>
  );
}
