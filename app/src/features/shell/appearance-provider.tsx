import type { Preferences } from '@steady/domain/entities/person';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { useI18n } from '../../i18n/use-i18n';
import { MessageProvider } from '../../ui/messages';
import { ThemeProvider } from '../../ui/theme/theme';

/** Language, theme, text size and motion are resolved here and nowhere else. */
export function AppearanceProvider({
  preferences,
  children,
}: {
  preferences: Preferences;
  children: ReactNode;
}) {
  const { system } = useDevice();
  const { language } = preferences;
  const i18n = useI18n(language);
  useEffect(() => system.setInterfaceLanguage(language), [system, language]);
  if (!i18n) return null;

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preferences={preferences}>
        <MessageProvider>{children}</MessageProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}
