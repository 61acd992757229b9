import { getEntity, type EntityName } from '../entities/registry';

/** Each is named for the permission that reads it. */
const PERMISSION_TOPICS = [
  'routinesView',
  'health',
  'emotions',
  'activity',
  'location',
  'supportDetails',
] as const;

/** What a recipient is told that a caregiver looked at. */
export const VIEW_TOPICS = [...PERMISSION_TOPICS, 'updates'] as const;
export type ViewTopic = (typeof VIEW_TOPICS)[number];

/** Null for an entity that several topics need, such as the time zone. */
export function findEntityTopic(entity: EntityName): ViewTopic | null {
  const { readableWith } = getEntity(entity);
  const [topic = null, ...others] = PERMISSION_TOPICS.filter((name) => readableWith.includes(name));
  return others.length === 0 ? topic : null;
}
