import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useSession } from '../../data/session/session-context';
import { useUnsentCount } from '../../data/sync/use-sync-state';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { manager } = useSession();
  const read = useUnsentCount();
  const unsentCount = getReadValue(read) ?? 0;

  function openExport(): void {
    onClose();
    router.push('/settings/data');
  }

  if (read.status === 'loading') return null;
  return (
    <Sheet
      title={t('accounts.signOut.title')}
      closeLabel={t('accounts.signOut.stay')}
      onClose={onClose}
    >
      <Text>{t('accounts.signOut.effect')}</Text>
      {unsentCount > 0 ? (
        <>
          <Notice
            title={t('sync.waitingCount', { count: unsentCount })}
            text={t('accounts.signOut.unsentWarning')}
          />
          <Button variant="primary" label={t('accounts.exportFirst')} onPress={openExport} />
          <Button
            variant="help"
            label={t('accounts.signOut.discard')}
            onPress={manager.endSession}
          />
        </>
      ) : (
        <Button
          variant="primary"
          label={t('accounts.signOut.action')}
          onPress={manager.endSession}
        />
      )}
    </Sheet>
  );
}
