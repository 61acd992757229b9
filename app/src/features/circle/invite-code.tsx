import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSubjectTime } from '../../data/subject/use-now';
import { useFormatter } from '../../i18n/use-formatter';
import { Column, Panel } from '../../ui/layout';
import { Text } from '../../ui/text';

/** A fixed size: six of the widest letters fit on one line at 320 dp. */
const CODE_STYLE = { fontSize: 40, lineHeight: 56, letterSpacing: 4 };

export function InviteCode({ code, expiresAt }: { code: string; expiresAt: number }) {
  const { t } = useTranslation();
  const { zone } = useSubjectTime();
  const { formatDateTime } = useFormatter();
  const spelledCode = [...code].join(' ');

  return (
    <Panel tone="tint">
      <Column gap={4}>
        <Text centered variant="label">
          {t('circle.invite.code')}
        </Text>
        {/* A screen reader would otherwise try to pronounce the code as a word. */}
        <View accessible role="img" aria-label={`${t('circle.invite.code')}: ${spelledCode}`}>
          <Text centered selectable variant="title" style={CODE_STYLE}>
            {`${code.slice(0, 3)} ${code.slice(3)}`}
          </Text>
        </View>
        <Text centered variant="secondary">
          {t('circle.invite.validUntil', { time: formatDateTime(expiresAt, zone, 'long') })}
        </Text>
      </Column>
    </Panel>
  );
}
