/** The profile fields that are not part of the crisis plan. */
export const PERSONAL_FIELDS = [
  'preferredName',
  'pronouns',
  'commNotes',
  'sensoryTriggers',
  'calmingStrategies',
  'diagnoses',
  'allergies',
] as const;
