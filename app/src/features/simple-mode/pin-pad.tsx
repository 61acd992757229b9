import { PIN_LENGTH } from '@steady/domain/family/pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { useAnnouncement } from '../../ui/use-announcement';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_PROPS = {
  size: 'large',
  maxTextScale: 1,
  style: { flex: 1, paddingHorizontal: 0 },
} as const;

function PinDots({ count }: { count: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('family.pin.progress', { count, total: PIN_LENGTH })}
      gap={16}
      style={{ justifyContent: 'center', paddingVertical: 8 }}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={{
            width: 20,
            height: 20,
            borderRadius: RADIUS.pill,
            borderWidth: 2,
            borderColor: colors.primary,
            backgroundColor: index < count ? colors.primary : 'transparent',
          }}
        />
      ))}
    </Row>
  );
}

interface PinPadProps {
  error: string | undefined;
  /** Called with the last digit. The pad is then empty again. */
  onComplete: (pin: string) => unknown;
}

/** Its own keys, so that no keyboard opens in front of a child or caches the PIN. */
export function PinPad({ error, onComplete }: PinPadProps) {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  const shownError = digits === '' ? error : undefined;
  useAnnouncement(shownError);

  function addDigit(digit: string): unknown {
    const pin = digits + digit;
    if (pin.length < PIN_LENGTH) return setDigits(pin);
    setDigits('');
    return onComplete(pin);
  }

  const renderKey = (digit: string) => (
    <Button key={digit} {...KEY_PROPS} label={digit} onPress={() => addDigit(digit)} />
  );

  return (
    <Column gap={8} style={{ width: '100%', maxWidth: 360, alignSelf: 'center' }}>
      <PinDots count={digits.length} />
      {DIGIT_ROWS.map((row) => (
        <Row key={row[0]}>{row.map(renderKey)}</Row>
      ))}
      <Row>
        <View style={{ flex: 1, padding: 1 }} />
        {renderKey('0')}
        <Button
          {...KEY_PROPS}
          size="medium"
          variant="plain"
          label={t('family.pin.deleteDigit')}
          onPress={() => setDigits(digits.slice(0, -1))}
        />
      </Row>
      {/* It keeps its height, so the keys never move between two digits. */}
      <Text
        centered
        role="alert"
        variant="label"
        color="help"
        style={{ opacity: shownError ? 1 : 0 }}
      >
        {error ?? ' '}
      </Text>
    </Column>
  );
}
