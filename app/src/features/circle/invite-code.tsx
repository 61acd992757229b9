import Copy from '@lucide/icons/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSubjectDay } from '../../data/subject/use-now';
import { useDevice } from '../../device/device-context';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Column, Panel } from '../../ui/layout';
import { useShowMessage } from '../../ui/messages';
import { Text } from '../../ui/text';

/** A fixed size: six of the widest letters fit on one line at 320 dp. */
const CODE_STYLE = { fontSize: 40, lineHeight: 56, letterSpacing: 4 };

export function InviteCode({ code, expiresAt }: { code: string; expiresAt: number }) {
  const { t } = useTranslation();
  const { zone } = useSubjectDay();
  const { formatDateTime } = useFormatter();
  const { clipboard } = useDevice();
  const showMessage = useShowMessage();
  const spelledCode = [...code].join(' ');

  async function copyCode(): Promise<void> {
    await clipboard.copyText(code);
    showMessage({ text: t('circle.invite.copied') });
  }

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
      <Button variant="primary" icon={Copy} label={t('circle.invite.copy')} onPress={copyCode} />
    </Panel>
  );
}
