import { SINGLETON_ID } from '../entities/define-entity';
import {
  ABOUT_ME_FIELDS,
  profileSchema,
  type AboutMeField,
  type Profile,
  type SafetyPlanField,
} from '../entities/support';
import type { RecordEdit } from '../records/edits';
import type { RecordReader } from '../records/reader';
import type { RecordOf } from '../records/record';

export type CrisisContact = RecordOf<'crisisContact'>;
type SectionField = AboutMeField | SafetyPlanField;

export interface SupportDetails {
  profile: Profile;
  contacts: CrisisContact[];
}

export interface DetailSection<Field = SectionField> {
  field: Field;
  lines: string[];
}

export async function loadSupportDetails(reader: RecordReader): Promise<SupportDetails> {
  const [profile, contacts] = await Promise.all([
    reader.get('profile', SINGLETON_ID),
    reader.list('crisisContact'),
  ]);
  return {
    profile: profile ?? profileSchema.parse({}),
    // Two offline devices can assign the same `order`; the id makes both show the same list.
    contacts: contacts.sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1)),
  };
}

function toLines(value: string | string[]): string[] {
  return [value].flat().filter(Boolean);
}

/** One section for each of `fields` that is not blank. */
export function listSections<Field extends SectionField>(
  { profile, contacts }: SupportDetails,
  fields: readonly Field[],
): DetailSection<Field>[] {
  const values: Record<SectionField, string | string[]> = {
    ...profile,
    contacts: contacts.map(({ name, phone }) => `${name}: ${phone}`),
  };
  return fields
    .map((field) => ({ field, lines: toLines(values[field]) }))
    .filter(({ lines }) => lines.length > 0);
}

export function listAboutMeSections(details: SupportDetails): DetailSection[] {
  const { aboutMeFields } = details.profile;
  return listSections(
    details,
    ABOUT_ME_FIELDS.filter((field) => aboutMeFields.includes(field)),
  );
}

/** Swaps the contact at `index` with the one before it, and renumbers them all. */
export function buildMoveContactUpEdits(contacts: CrisisContact[], index: number): RecordEdit[] {
  const reordered = [...contacts];
  reordered.splice(index - 1, 0, ...reordered.splice(index, 1));
  return reordered.map(({ id, name, phone }, order) => ({
    entity: 'crisisContact',
    id,
    data: { name, phone, order },
  }));
}
