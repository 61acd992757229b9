import Trash from '@lucide/icons/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../data/subject/subject';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ReadyMessages } from './ready-messages';
import { useDeleteMessages } from './use-delete-messages';

interface ChatMenuSheetProps {
  onSend: (text: string) => Promise<void>;
  onClose: () => void;
}

export function ChatMenuSheet({ onSend, onClose }: ChatMenuSheetProps) {
  const { t } = useTranslation();
  const { reader } = useSubject();
  const deleteMessages = useDeleteMessages();

  function sendText(text: string): Promise<void> {
    onClose();
    return onSend(text);
  }

  async function deleteChat(): Promise<void> {
    await deleteMessages(await reader.list('chatMessage'), t('assistant.chatDeleted'));
    onClose();
  }

  return (
    <Sheet title={t('assistant.chatMenu')} onClose={onClose}>
      <Section title={t('assistant.readyMessages')}>
        <ReadyMessages onSend={sendText} />
      </Section>
      <Section title={t('assistant.history')}>
        <Text variant="secondary">{t('assistant.historyHint')}</Text>
        <Button icon={Trash} label={t('assistant.deleteChat')} onPress={deleteChat} />
      </Section>
    </Sheet>
  );
}
