import { buildEraseHistoryEdits } from '@steady/domain/health/erase-history';
import Eraser from '@lucide/icons/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../../data/subject/subject';
import { useSubjectDay } from '../../../data/subject/use-now';
import { useDevice } from '../../../device/device-context';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { useShowMessage } from '../../../ui/messages';
import { Text } from '../../../ui/text';

/** With a null `medication`, erases the history of all of them. */
export function EraseHistoryButton({
  medication,
}: {
  medication: { id: string; name: string } | null;
}) {
  const { t } = useTranslation();
  const { reader, writeEdits } = useSubject();
  const { today, zone } = useSubjectDay();
  const { clock } = useDevice();
  const showMessage = useShowMessage();
  const [isConfirming, setIsConfirming] = useState(false);

  async function eraseHistory(): Promise<void> {
    const options = { medicationId: medication?.id ?? null, now: clock.now(), today, zone };
    await writeEdits(await buildEraseHistoryEdits(reader, options));
    setIsConfirming(false);
    showMessage({ text: t('health.history.erased') });
  }

  return (
    <>
      <Button
        variant="plain"
        icon={Eraser}
        label={t('health.history.erase')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={
            medication
              ? t('health.history.eraseOneTitle', { name: medication.name })
              : t('health.history.eraseAllTitle')
          }
          confirmLabel={t('health.history.eraseConfirm')}
          onConfirm={eraseHistory}
          onCancel={() => setIsConfirming(false)}
        >
          <Text>{t('health.history.eraseText')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
