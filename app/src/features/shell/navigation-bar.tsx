import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, TARGET_SIZE, useTheme } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { useIsKeyboardVisible } from '../../ui/use-is-keyboard-visible';
import { useTabs } from './use-tabs';

/** Five Spanish labels fit side by side while the font is at most this fraction of the width. */
const MAX_FONT_TO_WIDTH_RATIO = 1 / 23;

function openTab(href: string): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** The tab bar on a phone, and the side rail on a wide screen. */
export function NavigationBar() {
  const { t } = useTranslation();
  const { colors, isWide, textScale } = useTheme();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const fontSize = Math.min(14 * textScale, useWindowDimensions().width * MAX_FONT_TO_WIDTH_RATIO);
  const tabs = useTabs();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above the keyboard, the bar would leave a small phone no space for the chat.
  if (isKeyboardVisible && !isWide) return null;

  return (
    <View
      role="navigation"
      style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}
    >
      <View
        role="tablist"
        style={
          isWide ? { gap: 12, paddingHorizontal: 16, paddingTop: 24 } : { flexDirection: 'row' }
        }
      >
        {tabs.map(({ name, href, icon }) => {
          const isSelected = pathname === href;
          const color = isSelected ? 'primary' : 'mutedForeground';
          return (
            <Touchable
              key={name}
              role="tab"
              label={t(`shell.tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => openTab(href)}
              style={{
                flexGrow: 1,
                alignItems: 'center',
                minHeight: TARGET_SIZE.large,
                paddingVertical: 8,
              }}
            >
              <View
                style={[
                  {
                    width: 52,
                    height: 32,
                    alignItems: 'center',
                    justifyContent: 'center',
                    borderRadius: RADIUS.control,
                  },
                  { backgroundColor: isSelected ? colors.tint : colors.surface },
                ]}
              >
                <Icon glyph={icon} color={color} />
              </View>
              <Text
                variant={isSelected ? 'label' : 'secondary'}
                color={color}
                style={{ fontSize, lineHeight: fontSize * 1.4 }}
              >
                {t(`shell.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
