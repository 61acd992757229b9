import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDefaultPreferences } from '../../data/subject/default-preferences';
import { useDevice } from '../../device/device-context';
import { EmptyState } from '../../ui/empty-state';
import { useTheme } from '../../ui/theme/theme';
import { AppearanceProvider } from './appearance-provider';

function OpenElsewhereMessage() {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.ground;
  return (
    <View
      style={{
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: 16,
        backgroundColor,
      }}
    >
      <EmptyState title={t('shell.openElsewhere.title')} text={t('shell.openElsewhere.text')} />
    </View>
  );
}

/** Shown in a second browser tab until the first one releases the database. */
export function OpenElsewhere() {
  return (
    <AppearanceProvider preferences={getDefaultPreferences(useDevice().system)}>
      <OpenElsewhereMessage />
    </AppearanceProvider>
  );
}
