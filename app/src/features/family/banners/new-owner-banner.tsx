import { router } from 'expo-router';
import KeyRound from '@lucide/icons/icons/key-round';
import { useTranslation } from 'react-i18next';
import type { LocalValue } from '../../../data/local-values/local-values';
import { useLocalValue } from '../../../data/local-values/use-local-value';
import { Banner } from '../../../ui/banner';

/** True from taking a profile over until its owner has looked at who may see it. */
export const isNewOwnerValue: LocalValue<boolean> = { key: 'isNewOwner', defaultValue: false };

export function NewOwnerBanner() {
  const { t } = useTranslation();
  const [isNewOwner, setIsNewOwner] = useLocalValue(isNewOwnerValue);
  if (!isNewOwner) return null;

  function openCircle(): void {
    setIsNewOwner(null);
    router.push('/circle');
  }

  return (
    <Banner
      icon={KeyRound}
      tone="tint"
      text={t('family.takeover.done')}
      actions={[{ label: t('family.takeover.choose'), onPress: openCircle }]}
    />
  );
}
