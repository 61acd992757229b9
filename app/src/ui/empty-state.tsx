import type { ReactNode } from 'react';
import { Column, Panel } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  picture?: ReactNode;
  title: string;
  /** What to do next. */
  text: string;
  children?: ReactNode;
}

export function EmptyState({ picture, title, text, children }: EmptyStateProps) {
  return (
    <Panel gap={16} style={{ paddingVertical: 24 }}>
      <Column gap={8} style={{ alignItems: 'center' }}>
        {picture}
        <Text centered variant="heading" headingLevel={2}>
          {title}
        </Text>
        <Text centered color="mutedForeground">
          {text}
        </Text>
      </Column>
      {children}
    </Panel>
  );
}
