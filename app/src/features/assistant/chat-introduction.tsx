import { useTranslation } from 'react-i18next';
import { Panel, Section } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ReadyMessages } from './ready-messages';

export function ChatIntroduction({ onSend }: { onSend: (text: string) => Promise<void> }) {
  const { t } = useTranslation();
  return (
    <>
      <Panel tone="tint" gap={4}>
        <Text variant="strong">{t('assistant.introduction')}</Text>
        <Text>{t('assistant.abilities')}</Text>
      </Panel>
      <Section title={t('assistant.readyMessages')}>
        <ReadyMessages onSend={onSend} />
      </Section>
    </>
  );
}
