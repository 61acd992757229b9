import Check from '@lucide/icons/icons/check';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

/** A read-only list of what is included. */
export function CheckList({ items }: { items: string[] }) {
  return (
    <Column role="list" gap={8}>
      {items.map((item) => (
        <Row key={item} role="listitem" style={{ alignItems: 'flex-start' }}>
          <Icon glyph={Check} color="primary" />
          <Text>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}
