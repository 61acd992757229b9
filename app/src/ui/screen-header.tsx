import { router } from 'expo-router';
import ArrowLeft from '@lucide/icons/icons/arrow-left';
import LifeBuoy from '@lucide/icons/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Column } from './layout';
import { navigateBack } from './navigation';
import { Text } from './text';
import { MAX_PINNED_TEXT_SCALE, RADIUS } from './theme/theme';
import { useSystemBack } from './use-system-back';

export function BackButton({ onBack }: { onBack?: () => unknown }) {
  const { t } = useTranslation();
  useSystemBack(onBack);

  return (
    <Button
      size="small"
      variant="plain"
      icon={ArrowLeft}
      label={t('common.back')}
      maxTextScale={MAX_PINNED_TEXT_SCALE}
      onPress={onBack ?? navigateBack}
      style={{ marginLeft: -12 }}
    />
  );
}

export function GetHelpButton() {
  const { t } = useTranslation();
  return (
    <Button
      size="small"
      variant="help"
      icon={LifeBuoy}
      label={t('common.getHelp')}
      maxTextScale={MAX_PINNED_TEXT_SCALE}
      onPress={() => router.navigate('/crisis')}
      style={{
        marginLeft: 'auto',
        alignSelf: 'flex-start',
        borderRadius: RADIUS.pill,
        borderColor: 'transparent',
      }}
    />
  );
}

export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Column gap={0} style={{ flexShrink: 1 }}>
      <Text variant="title" headingLevel={1} maxScale={1.6}>
        {title}
      </Text>
      {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
    </Column>
  );
}
