import Check from '@lucide/icons/icons/check';
import { View } from 'react-native';
import { Icon } from '../icon';
import { RADIUS, useTheme } from '../theme/theme';

/** A tick on its parent's corner. It is out of the flow, so a selection never moves the options. */
export function SelectionMark() {
  return (
    <View
      style={{
        position: 'absolute',
        top: -5,
        right: -4,
        padding: 3,
        borderRadius: RADIUS.pill,
        backgroundColor: useTheme().colors.primary,
      }}
    >
      <Icon glyph={Check} size={13} color="onAccent" />
    </View>
  );
}
