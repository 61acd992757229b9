import { expect, test } from 'vitest';
import { profileSchema } from '../entities/support';
import { buildMoveContactUpEdits, listAboutMeSections } from './support-details';

const createContact = (name) => ({ id: name, name, phone: '07700 900123', order: 0 });

test('by default About me has no health details, contacts or blank fields', () => {
  const profile = profileSchema.parse({ pronouns: 'they', diagnoses: 'ADHD', allergies: 'Nuts' });
  expect(listAboutMeSections({ profile, contacts: [createContact('Mum')] })).toEqual([
    { field: 'pronouns', lines: ['they'] },
  ]);
});

test('blank list items are dropped', () => {
  expect(profileSchema.parse({ crisisPlan: [' ', ' Sit down ', ''] }).crisisPlan).toEqual([
    'Sit down',
  ]);
});

test('a contact moves up even when two devices assigned the same order', () => {
  const edits = buildMoveContactUpEdits(['Ana', 'Ben', 'Cas'].map(createContact), 2);
  expect(edits.map(({ id, data }) => `${data.order} ${id}`)).toEqual(['0 Ana', '1 Cas', '2 Ben']);
});
