import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/session/session-context';
import { useDevice } from '../../device/device-context';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { DeleteButton } from '../../ui/delete-button';
import { useShowMessage } from '../../ui/messages';
import { Text } from '../../ui/text';
import { recordLocationEvent } from './location-history';

/** Asks first and offers no Undo, because an undoable deletion would have to keep the points. */
export function DeleteHistoryButton() {
  const { t } = useTranslation();
  const device = useDevice();
  const workspace = useWorkspace();
  const showMessage = useShowMessage();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteHistory(): Promise<void> {
    await recordLocationEvent(workspace, device, 'cleared');
    setIsConfirming(false);
    showMessage({ text: t('location.deletion.done') });
  }

  return (
    <>
      <DeleteButton label={t('location.deletion.start')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('location.deletion.title')}
          confirmLabel={t('location.deletion.confirm')}
          onConfirm={deleteHistory}
          onCancel={() => setIsConfirming(false)}
        >
          <Text>{t('location.deletion.text')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
