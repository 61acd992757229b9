import { router } from 'expo-router';
import LifeBuoy from '@lucide/icons/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface UpgradeSheetProps {
  /** The limit that the user has met. */
  reason: 'messages' | 'calls' | 'voices';
  onClose: () => void;
}

export function UpgradeSheet({ reason, onClose }: UpgradeSheetProps) {
  const { t } = useTranslation();

  function openRoute(href: string): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet
      title={t(`plans.upgrade.${reason}.title`)}
      closeLabel={t('plans.upgrade.notNow')}
      onClose={onClose}
    >
      <Text>{t(`plans.upgrade.${reason}.text`)}</Text>
      <Button
        variant="primary"
        label={t('plans.seePlans')}
        onPress={() => openRoute('/settings/subscription')}
      />
      <Text variant="secondary">{t('plans.upgrade.helpIsFree')}</Text>
      <Button
        variant="help"
        icon={LifeBuoy}
        label={t('plans.upgrade.getHelpNow')}
        onPress={() => openRoute('/crisis')}
      />
    </Sheet>
  );
}
