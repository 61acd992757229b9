import { TextBadge } from '../../ui/text-badge';
import { Picture } from '../pictures/picture';
import type { Person } from './use-person';

/** The person's picture, or their initial. Decorative: their name is beside it. */
export function PersonPicture({ person, size }: { person: Person; size: number }) {
  const [initial = ''] = person.name;
  if (person.picture) return <Picture picture={person.picture} size={size} />;
  return <TextBadge variant="solid" text={initial.toUpperCase()} size={size} />;
}
