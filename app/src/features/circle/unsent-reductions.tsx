import WifiOff from '@lucide/icons/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useQueuedCommands, useSyncStatus } from '../../data/sync/use-sync-state';
import { Notice } from '../../ui/notice';
import { useCaregiverLinks } from './use-caregiver-links';

/** Says which reductions the server has not received, because they do not apply yet. */
export function UnsentReductions() {
  const { t } = useTranslation();
  const commands = getReadValue(useQueuedCommands()) ?? [];
  const links = getReadValue(useCaregiverLinks()) ?? [];
  const isSessionExpired = useSyncStatus() === 'sessionExpired';

  const sentences = commands.flatMap(({ endpoint, input, errorCode }) => {
    if (errorCode || (endpoint !== 'revokeLink' && endpoint !== 'revokePermission')) return [];
    const link = links.find(({ id }) => id === input.linkId);
    if (!link) return t('circle.unsent.unnamedUnlink');
    const key = link.status === 'revoked' ? 'unlink' : 'reduction';
    return t(`circle.unsent.${key}`, { name: link.name });
  });
  if (sentences.length === 0) return null;

  const nextStep = t(isSessionExpired ? 'sync.status.sessionExpired' : 'circle.unsent.explanation');
  return (
    <Notice
      icon={WifiOff}
      title={t('circle.unsent.title')}
      text={[...new Set(sentences), nextStep].join(' ')}
    />
  );
}
