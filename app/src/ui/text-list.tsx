import { Column, Row } from './layout';
import { Text, type TextVariant } from './text';

interface TextListProps {
  items: string[];
  isNumbered?: boolean;
  variant?: TextVariant;
}

/** Lines of text, each after a bullet or its number. */
export function TextList({ items, isNumbered, variant }: TextListProps) {
  return (
    <Column role="list" gap={isNumbered ? 12 : 4}>
      {items.map((item, index) => (
        <Row key={index} role="listitem" style={{ alignItems: 'flex-start' }}>
          <Text aria-hidden={!isNumbered} variant={variant} style={{ flexShrink: 0 }}>
            {isNumbered ? `${index + 1}.` : '•'}
          </Text>
          <Text variant={variant} style={{ flex: 1 }}>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
