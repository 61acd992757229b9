import { useSubject } from '../../data/subject/subject';
import { useShowMessage } from '../../ui/messages';
import type { StoredMessage } from './use-chat-history';

/** Deletes messages, then shows `confirmation` with Undo. */
export function useDeleteMessages() {
  const { writeEdits } = useSubject();
  const showMessage = useShowMessage();
  return async (messages: StoredMessage[], confirmation: string): Promise<void> => {
    await writeEdits(messages.map(({ id }) => ({ entity: 'chatMessage', id, data: null })));
    showMessage({
      text: confirmation,
      onUndo: () =>
        writeEdits(messages.map((data) => ({ entity: 'chatMessage', id: data.id, data }))),
    });
  };
}
