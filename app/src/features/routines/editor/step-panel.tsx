import type { StepDraft } from '@steady/domain/routines/routine-draft';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../ui/icon';
import { Column, Panel, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { TARGET_SIZE, useTheme } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/touchable';
import { StepPicture } from '../step-picture';

interface StepPanelProps {
  step: StepDraft;
  index: number;
  summary: string;
  isOpen: boolean;
  onToggle: () => void;
  /** The step's fields, shown while it is open. */
  children: ReactNode;
}

export function StepPanel({ step, index, summary, isOpen, onToggle, children }: StepPanelProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const stepName = t('routines.editor.stepNumber', { number: index + 1 });
  return (
    <Panel role="group" aria-label={stepName} style={{ paddingVertical: 8 }}>
      <Touchable
        label={`${step.title ? `${stepName}: ${step.title}` : stepName}, ${summary}`}
        aria-expanded={isOpen}
        onPress={onToggle}
      >
        <Row gap={12} style={{ minHeight: TARGET_SIZE.small }}>
          {!isLargeText && <StepPicture picture={step.picture} stepIndex={index} />}
          <Column gap={0} style={{ flex: 1 }}>
            <Text variant="strong">{step.title || stepName}</Text>
            <Text variant="secondary">{summary}</Text>
          </Column>
          <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="mutedForeground" />
        </Row>
      </Touchable>
      {isOpen && children}
    </Panel>
  );
}
