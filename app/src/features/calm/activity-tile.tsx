import type { CalmActivity } from '@steady/domain/entities/support';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { Picture } from '../pictures/picture';

export const ACTIVITY_PICTURES = {
  breathing: 'leaf-fluttering-in-wind',
  grounding: 'raised-hand',
  timer: 'hourglass-not-done',
} as const;

export function ActivityTile({ activity }: { activity: CalmActivity }) {
  const { t } = useTranslation();
  const { colors, isWide, isLargeText } = useTheme();
  const title = t(`calm.${activity}.title`);
  const summary = t(`calm.${activity}.summary`);
  const isStacked = isWide || isLargeText;
  return (
    <Touchable
      label={`${title}, ${summary}`}
      onPress={() => router.push(`/calm/${activity}`)}
      style={[
        { gap: 16, padding: 16, borderRadius: RADIUS.panel, backgroundColor: colors.calmTint },
        !isStacked && { flexDirection: 'row', alignItems: 'center' },
        isWide && { flex: 1 },
      ]}
    >
      <Picture picture={ACTIVITY_PICTURES[activity]} size={56} />
      <Column gap={0} style={!isStacked && { flex: 1 }}>
        <Text variant={isLargeText ? 'strong' : 'heading'}>{title}</Text>
        <Text variant="secondary">{summary}</Text>
      </Column>
    </Touchable>
  );
}
