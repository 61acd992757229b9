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

interface SectionProps {
  title: string;
  /** A small plain button, beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  const heading = (
    <Text variant="label" headingLevel={2}>
      {title}
    </Text>
  );
  return (
    <Column gap={8}>
      {action ? (
        <Row wrap gap={0} style={{ justifyContent: 'space-between', marginVertical: -8 }}>
          {heading}
          {action}
        </Row>
      ) : (
        heading
      )}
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
