import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { FormScrollView } from './form-scroll-view';
import { MessageBar } from './message-bar';
import { MessageProvider } from './messages';
import { ModalLayer } from './modal-layer';
import { Text } from './text';
import { MAX_PINNED_TEXT_SCALE, RADIUS, useTheme } from './theme/theme';

interface SheetProps {
  title: string;
  /** Defaults to "Close". */
  closeLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog, shown while it is mounted. It replaces `Alert`, which the web ignores. */
export function Sheet({ title, closeLabel, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors, isWide } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} backgroundColor="#0B1010A6" onClose={onClose}>
      <View
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: isWide ? 'center' : 'flex-end',
          padding: 8,
          paddingTop: 16,
          paddingBottom: insets.bottom + 8,
        }}
      >
        <View
          style={{
            width: '100%',
            maxWidth: 560,
            flexShrink: 1,
            borderRadius: RADIUS.panel,
            // In the dark theme the backdrop alone does not show the sheet's edge.
            borderWidth: 1,
            borderColor: colors.line,
            backgroundColor: colors.background,
          }}
        >
          {/* Its own provider, so a failure inside the sheet is not hidden behind it. */}
          <MessageProvider>
            <FormScrollView contentContainerStyle={{ padding: 16, paddingBottom: 4, gap: 12 }}>
              <Text variant="heading" headingLevel={2}>
                {title}
              </Text>
              {children}
            </FormScrollView>
            <MessageBar />
            <Button
              variant="plain"
              label={closeLabel ?? t('common.close')}
              maxTextScale={MAX_PINNED_TEXT_SCALE}
              onPress={onClose}
              style={{ margin: 4 }}
            />
          </MessageProvider>
        </View>
      </View>
    </ModalLayer>
  );
}
