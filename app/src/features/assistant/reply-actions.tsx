import type { ChatMessage, ReplyAction } from '@steady/domain/entities/assistant';
import { router } from 'expo-router';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import LifeBuoy from '@lucide/icons/icons/life-buoy';
import ListPlus from '@lucide/icons/icons/list-plus';
import Waves from '@lucide/icons/icons/waves-horizontal';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useOpenRoutineDraft } from '../routines/use-open-routine-draft';

export function CrisisButton() {
  const { t } = useTranslation();
  return (
    <Button
      grow={1}
      size="large"
      variant="help"
      icon={LifeBuoy}
      label={t('assistant.getHelpNow')}
      onPress={() => router.navigate('/crisis')}
    />
  );
}

function ActionButton({ action }: { action: Exclude<ReplyAction, { kind: 'crisis' }> }) {
  const { t } = useTranslation();
  switch (action.kind) {
    case 'calm':
      return (
        <Button
          size="small"
          icon={Waves}
          label={t(`assistant.calm.${action.activity}`)}
          onPress={() => router.push(`/calm/${action.activity}`)}
        />
      );
    case 'card':
      return (
        <Panel tone="calmTint" gap={8} style={{ padding: 12 }}>
          <Text centered variant="strong">
            {action.text}
          </Text>
          <Button
            size="small"
            icon={LayoutGrid}
            label={t('assistant.saveAsCard')}
            spokenLabel={t('assistant.saveAsCardNamed', { text: action.text })}
            onPress={() => router.push({ pathname: '/cards/new', params: { text: action.text } })}
          />
        </Panel>
      );
  }
}

export function ReplyActions({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const openRoutineDraft = useOpenRoutineDraft();
  const { steps, routineName, actions } = message;
  return (
    <>
      {actions
        .filter((action) => action.kind !== 'crisis')
        .map((action, index) => (
          <ActionButton key={index} action={action} />
        ))}
      {steps.length > 0 && (
        <Button
          size="small"
          icon={ListPlus}
          label={t('assistant.addAsRoutine')}
          onPress={() => openRoutineDraft({ name: routineName, stepTitles: steps })}
        />
      )}
    </>
  );
}
