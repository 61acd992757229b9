import { getEntity, type EntityName } from '../entities/registry';

/** What a recipient is told that a caregiver looked at. Each is named for the permission that reads it. */
export const VIEW_TOPICS = [
  'routinesView',
  'health',
  'emotions',
  'activity',
  'location',
  'supportDetails',
] as const;
export type ViewTopic = (typeof VIEW_TOPICS)[number];

/** Null for an entity that several topics need, such as the time zone. */
export function findEntityTopic(entity: EntityName): ViewTopic | null {
  const { readableWith } = getEntity(entity);
  const [topic = null, ...otherTopics] = VIEW_TOPICS.filter((name) => readableWith.includes(name));
  return otherTopics.length === 0 ? topic : null;
}
