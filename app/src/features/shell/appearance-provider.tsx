import type { Preferences } from '@steady/domain/entities/person';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { getI18n } from '../../i18n/i18n';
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
  useEffect(() => system.setInterfaceLanguage(language), [system, language]);
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <ThemeProvider preferences={preferences}>
        <MessageProvider>{children}</MessageProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}
