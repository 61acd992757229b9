import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { TextBox } from '../../ui/fields/text-field';
import { TARGET_SIZE, useTheme } from '../../ui/theme/theme';

const MAX_HEIGHT = 124;
const BORDERS_HEIGHT = 2;

interface MessageBoxProps {
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
  onSubmit: () => unknown;
}

/** A text box that grows with its text. Phones do that themselves; a browser needs the height. */
export function MessageBox({ onSubmit, ...fieldProps }: MessageBoxProps) {
  const { t } = useTranslation();
  const { textScale, isWide, isLargeText } = useTheme();
  const [contentHeight, setContentHeight] = useState(0);
  const isWeb = Platform.OS === 'web';

  // On a desktop, Enter sends and Shift+Enter adds a line. On a phone, Enter adds a line.
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: Partial<Omit<KeyboardEvent, 'target'>> =
      event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <TextBox
      {...fieldProps}
      multiline
      label={t('assistant.messageLabel')}
      placeholder={t('assistant.messageLabel')}
      onKeyPress={isWeb && isWide ? handleKeyPress : undefined}
      onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
      style={[
        {
          flexGrow: 1,
          flexBasis: isLargeText ? '100%' : 0,
          paddingVertical: 15,
          minHeight: isLargeText ? MAX_HEIGHT : TARGET_SIZE.medium * textScale,
          maxHeight: MAX_HEIGHT * textScale,
        },
        isWeb && { height: fieldProps.value ? contentHeight + BORDERS_HEIGHT : 0 },
      ]}
    />
  );
}
