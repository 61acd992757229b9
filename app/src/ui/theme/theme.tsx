import type { Preferences } from '@steady/domain/entities/person';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { createRequiredContext } from '../../required-context';
import { PALETTES, type Palette } from './palettes';
import { useSystemTextScale } from './use-system-text-scale';

export const RADIUS = { control: 16, panel: 20, pill: 999 };
export const TARGET_SIZE = { small: 48, medium: 56, large: 64 };
/** For headers, banners and actions that do not scroll, so they leave space for the content. */
export const MAX_PINNED_TEXT_SCALE = 1.25;
export const FONT_FAMILY = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
};

/** iOS alone reaches 3.6, and the app's own setting would double that. */
const MAX_TEXT_SCALE = 2.5;
const WIDE_LAYOUT_WIDTH = 840;
const MIN_WIDTH_FOR_ROWS = 290;

export interface Theme {
  colors: Palette;
  isDark: boolean;
  isLowColor: boolean;
  /** The system's scale times the app's. Text applies it itself, with `allowFontScaling` off. */
  textScale: number;
  reduceMotion: boolean;
  /** A tablet or desktop: side rail and columns. */
  isWide: boolean;
  /** The text is large for the screen: stack what would otherwise sit side by side. */
  isLargeText: boolean;
  language: string;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

function useSystemReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

interface ThemeProviderProps {
  preferences: Pick<Preferences, 'theme' | 'textScale' | 'reduceMotion' | 'language'>;
  children: ReactNode;
}

export function ThemeProvider({ preferences, children }: ThemeProviderProps) {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width } = useWindowDimensions();
  const systemTextScale = Math.max(useSystemTextScale(), 1);
  const reduceMotion = useSystemReduceMotion() || preferences.reduceMotion;
  const paletteName = preferences.theme === 'system' ? systemTheme : preferences.theme;
  const textScale = Math.min(systemTextScale * preferences.textScale, MAX_TEXT_SCALE);
  const isWide = width >= WIDE_LAYOUT_WIDTH;
  const isLargeText = width / textScale < MIN_WIDTH_FOR_ROWS;
  const { language } = preferences;

  const theme = useMemo(
    () => ({
      colors: PALETTES[paletteName],
      isDark: paletteName === 'dark',
      isLowColor: paletteName === 'lowColor',
      textScale,
      reduceMotion,
      isWide,
      isLargeText,
      language,
    }),
    [paletteName, textScale, reduceMotion, isWide, isLargeText, language],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
