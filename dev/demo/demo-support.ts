import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { RecordEdit } from '@steady/domain/records/edits';

export const SUPPORT_EDITS: RecordEdit[] = [
  {
    entity: 'profile',
    id: SINGLETON_ID,
    data: {
      preferredName: 'Sam',
      pronouns: 'they/them',
      commNotes: 'Ask one question at a time. When I am stressed, I type instead of speaking.',
      sensoryTriggers: ['Sudden loud noise', 'Flickering lights'],
      calmingStrategies: ['Headphones', 'Rocking', 'Looking at train maps'],
      diagnoses: 'Autism',
      allergies: 'Penicillin',
      crisisPlan: ['Put on my headphones', 'Go to a quiet place', 'Show my "I can\'t speak" card'],
      whatHelps: ['A quiet place', 'Yes or no questions'],
      whatMakesItWorse: ['Being touched', 'Several people talking'],
      warningSigns: ['Sounds start to hurt'],
    },
  },
  { entity: 'emergencySettings', id: SINGLETON_ID, data: { countryCode: 'GB' } },
  // Numbers from the range that the United Kingdom reserves for fiction.
  { entity: 'crisisContact', id: 'alex', data: { name: 'Alex', phone: '07700 900123', order: 0 } },
  {
    entity: 'crisisContact',
    id: 'support-worker',
    data: { name: 'Support worker', phone: '07700 900456', order: 1 },
  },
  {
    entity: 'card',
    id: 'write-it-down',
    data: {
      text: 'Please write it down',
      color: 'purple',
      picture: { kind: 'bundled', name: 'memo' },
      groupId: null,
      order: 12,
    },
  },
];
