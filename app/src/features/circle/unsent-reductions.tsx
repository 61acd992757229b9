import { router } from 'expo-router';
import WifiOff from '@lucide/icons/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useQueuedCommands, useSyncStatus } from '../../data/sync/use-sync-state';
import { Banner } from '../../ui/banner';
import { Notice } from '../../ui/notice';
import { useCaregiverLinks } from './use-caregiver-links';

/** One sentence for each reduction that the server has not received, and so does not apply yet. */
function useUnsentReductionTexts(): string[] {
  const { t } = useTranslation();
  const commands = getReadValue(useQueuedCommands()) ?? [];
  const links = getReadValue(useCaregiverLinks()) ?? [];

  return commands.flatMap(({ endpoint, input, errorCode }) => {
    if (errorCode || (endpoint !== 'revokeLink' && endpoint !== 'revokePermission')) return [];
    const link = links.find(({ id }) => id === input.linkId);
    if (!link) return t('circle.unsent.unnamedUnlink');
    const key = link.status === 'revoked' ? 'unlink' : 'reduction';
    return t(`circle.unsent.${key}`, { name: link.name });
  });
}

export function UnsentReductions() {
  const { t } = useTranslation();
  const isSessionExpired = useSyncStatus() === 'sessionExpired';
  const sentences = useUnsentReductionTexts();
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

/** It names nobody, because the person concerned may be looking at the screen. */
export function UnsentReductionsBanner() {
  const { t } = useTranslation();
  if (useUnsentReductionTexts().length === 0) return null;
  return (
    <Banner
      icon={WifiOff}
      text={t('circle.unsent.banner')}
      actions={[{ label: t('circle.unsent.open'), onPress: () => router.push('/circle') }]}
    />
  );
}
