import { FREE_DAILY_MESSAGE_COUNT } from '@steady/domain/assistant/quota';
import { MAX_CHAT_TEXT_LENGTH } from '@steady/domain/entities/assistant';
import { router } from 'expo-router';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import MessagesSquare from '@lucide/icons/icons/messages-square';
import Paperclip from '@lucide/icons/icons/paperclip';
import Phone from '@lucide/icons/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { usePhotoPicker } from '../pictures/use-photo-picker';
import { AttachSheet } from './attach-sheet';
import { ChatMenuSheet } from './chat-menu-sheet';
import { ChatPhoto } from './chat-photo';
import { MessageBox } from './message-box';
import type { ChatSender } from './use-chat-sender';

function DraftEditor({ sender: { draft, updateDraft, sendContent } }: { sender: ChatSender }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isEmpty = draft.text.trim() === '' && !draft.imageId;
  const isTooLong = draft.text.length > MAX_CHAT_TEXT_LENGTH;
  const error = isTooLong ? t('validation.maxLength', { count: MAX_CHAT_TEXT_LENGTH }) : undefined;
  const sendDraft = () => !isEmpty && sendContent(draft);

  return (
    <>
      {draft.imageId && (
        <Row wrap>
          <ChatPhoto imageId={draft.imageId} size={56} />
          <Button
            size="small"
            label={t('assistant.photo.remove')}
            onPress={() => updateDraft({ imageId: null })}
          />
        </Row>
      )}
      <Row wrap={isLargeText} style={{ alignItems: 'flex-end' }}>
        <MessageBox
          value={draft.text}
          error={error}
          onChange={(text) => updateDraft({ text })}
          onSubmit={sendDraft}
        />
        <Button
          variant="primary"
          grow={isLargeText ? 1 : 0}
          label={t('assistant.send')}
          disabled={isEmpty}
          onPress={sendDraft}
        />
      </Row>
      {!!error && (
        <Text role="alert" variant="label" color="help">
          {error}
        </Text>
      )}
    </>
  );
}

/** The communication preference decides what comes first: a call, ready messages or the text box. */
export function Composer({ sender }: { sender: ChatSender }) {
  const { t } = useTranslation();
  const { commStyle } = useViewer().preferences;
  const [openSheet, setOpenSheet] = useState<'attach' | 'menu' | null>(null);
  // Not in the sheet: Android may close the app while picking, and the sheet would not reopen.
  const picker = usePhotoPicker({ size: 'document', onPicked: attachPhoto });
  const closeSheet = () => setOpenSheet(null);
  const callProps = { icon: Phone, onPress: () => router.push('/assistant/call') };
  const menuProps = { icon: MessagesSquare, onPress: () => setOpenSheet('menu') };

  function attachPhoto(imageId: string): void {
    sender.updateDraft({ imageId });
    closeSheet();
  }

  return (
    <>
      {sender.quota && (
        <Text variant="secondary">
          {t('assistant.remaining', { ...sender.quota, limit: FREE_DAILY_MESSAGE_COUNT })}
        </Text>
      )}
      {commStyle === 'speak' && <Button {...callProps} label={t('assistant.callAlba')} />}
      {commStyle === 'cards' && (
        <Button {...menuProps} icon={LayoutGrid} label={t('assistant.readyMessages')} />
      )}
      <DraftEditor sender={sender} />
      <Row wrap>
        <Button
          grow={1}
          size="small"
          icon={Paperclip}
          label={t('assistant.photo.label')}
          spokenLabel={t('assistant.photo.attach')}
          onPress={() => setOpenSheet('attach')}
        />
        {commStyle !== 'speak' && (
          <Button {...callProps} grow={1} size="small" label={t('assistant.call')} />
        )}
        <Button {...menuProps} grow={1} size="small" label={t('assistant.menu')} />
      </Row>
      {openSheet === 'attach' && (
        <AttachSheet picker={picker} onCapture={attachPhoto} onClose={closeSheet} />
      )}
      {openSheet === 'menu' && <ChatMenuSheet onSend={sender.sendText} onClose={closeSheet} />}
    </>
  );
}
