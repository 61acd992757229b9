import type { SubjectInput } from '@steady/domain/api/records';

/** No id contains it. */
const VIEW_AS_SEPARATOR = '~';

/** `viewAs` is part of the path segment, so every route below it keeps the caregiver's view. */
export function formatPersonPath({ ownerId, viewAs }: SubjectInput): string {
  return viewAs ? `/people/${ownerId}${VIEW_AS_SEPARATOR}${viewAs}` : `/people/${ownerId}`;
}

export function parsePersonSegment(segment: string): SubjectInput {
  const [ownerId = '', viewAs] = segment.split(VIEW_AS_SEPARATOR);
  return { ownerId, viewAs };
}
