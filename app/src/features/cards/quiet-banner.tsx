import { usePathname } from 'expo-router';
import Moon from '@lucide/icons/icons/moon';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { useQuietMode } from './quiet-mode';

const QUIET_MODE_PATHS = ['/cards/quiet', '/cards/conversation'];

/** Says on every other screen why the app is dim and silent. */
export function QuietBanner() {
  const { t } = useTranslation();
  const { isQuiet, endQuietMode } = useQuietMode();
  const pathname = usePathname();
  if (!isQuiet || QUIET_MODE_PATHS.includes(pathname)) return null;
  return (
    <Banner
      tone="calmTint"
      icon={Moon}
      text={t('cards.quiet.isOn')}
      actions={[{ label: t('cards.quiet.turnOff'), onPress: endQuietMode }]}
    />
  );
}
