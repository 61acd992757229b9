import { needsManualDialing } from '@steady/domain/crisis/phone-number';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TARGET_SIZE, useTheme } from '../../ui/theme/theme';
import { usePhone } from './use-phone';

interface PhoneRowProps {
  name: string;
  /** Must contain the digits, which are the fallback when a button cannot work. */
  detail: string;
  callNumber?: string;
  textNumber?: string;
  textBody?: string;
}

/** Call comes first for someone who prefers to speak, and Text for everyone else. */
export function PhoneRow({ name, detail, callNumber, textNumber, textBody = '' }: PhoneRowProps) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { startCall, composeText } = usePhone();
  const prefersSpeech = useViewer().preferences.commStyle === 'speak';

  const renderButton = (action: 'call' | 'text', onPress: () => Promise<void>) => (
    <Button
      key={action}
      label={t(`crisis.${action}`)}
      spokenLabel={`${t(`crisis.${action}`)}: ${name}`}
      onPress={onPress}
      style={{ minHeight: TARGET_SIZE.large, minWidth: 72, paddingHorizontal: 12 }}
    />
  );
  const callButton = !!callNumber && renderButton('call', () => startCall(callNumber));
  const textButton = !!textNumber && renderButton('text', () => composeText(textNumber, textBody));

  return (
    <Row wrap style={{ paddingVertical: 8, justifyContent: 'flex-end' }}>
      <Column gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 * textScale }}>
        <Text variant="strong">{name}</Text>
        <Text selectable variant="secondary">
          {detail}
        </Text>
        {!!callNumber && needsManualDialing(callNumber) && (
          <Text variant="secondary">{t('crisis.dialManually')}</Text>
        )}
      </Column>
      <Row wrap style={{ maxWidth: '100%', justifyContent: 'flex-end' }}>
        {prefersSpeech ? [callButton, textButton] : [textButton, callButton]}
      </Row>
    </Row>
  );
}
