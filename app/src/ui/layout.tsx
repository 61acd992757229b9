import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { RADIUS, useTheme } from './theme/theme';

interface LayoutProps extends ViewProps {
  gap?: 0 | 4 | 8 | 12 | 16 | 20 | 24 | 32;
}

export function Column({ gap = 12, style, ...props }: LayoutProps) {
  return <View style={[{ gap }, style]} {...props} />;
}

/** With `wrap`, children that do not fit move to the next line. */
export function Row({ gap = 8, wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return (
    <View
      style={[{ gap, flexWrap, flexDirection: 'row', alignItems: 'center' }, style]}
      {...props}
    />
  );
}

export type PanelTone = 'surface' | 'tint' | 'calmTint' | 'helpTint' | 'notice';

export function Panel({ tone = 'surface', style, ...props }: LayoutProps & { tone?: PanelTone }) {
  const backgroundColor = useTheme().colors[tone];
  return (
    <Column
      style={[{ backgroundColor, borderRadius: RADIUS.panel, padding: 16 }, style]}
      {...props}
    />
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap={8}>
      <Text variant="label" headingLevel={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

/** Side by side on a wide screen, and one above the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { isWide } = useTheme();
  const columnStyle = isWide && { flex: 1 };
  return (
    <View style={isWide ? { flexDirection: 'row', gap: 24 } : { gap: 16 }}>
      <Column gap={16} style={columnStyle}>
        {first}
      </Column>
      <Column gap={16} style={columnStyle}>
        {second}
      </Column>
    </View>
  );
}
