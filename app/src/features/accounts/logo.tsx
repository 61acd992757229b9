import { View } from 'react-native';
import { Ellipse, Svg } from '../../ui/svg';
import { useTheme } from '../../ui/theme/theme';

/** Three balanced stones, as on the app icon. */
export function Logo() {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{ alignSelf: 'center', padding: 32, borderRadius: 80, backgroundColor: colors.tint }}
    >
      <Svg width={96} height={96} viewBox="272 272 480 480">
        <Ellipse cx={512} cy={664} rx={236} ry={88} fill={colors.primary} />
        <Ellipse cx={512} cy={484} rx={172} ry={76} fill={colors.calm} />
        <Ellipse cx={512} cy={332} rx={104} ry={60} fill={colors.line} />
      </Svg>
    </View>
  );
}
