import { foldText } from '../fold-text';

const ID_SUFFIX_LENGTH = 4;

interface NamedPerson {
  id: string;
  name: string;
}

/** True if another of `people` has the name of `person`, ignoring case and accents. */
export function hasDuplicateName(person: NamedPerson, people: readonly NamedPerson[]): boolean {
  const foldedName = foldText(person.name);
  return people.some(({ id, name }) => id !== person.id && foldText(name) === foldedName);
}

/** The suffix comes from the id and not from a position, so it never moves to another person. */
export function appendIdSuffix({ id, name }: NamedPerson): string {
  return `${name} #${id.slice(-ID_SUFFIX_LENGTH).toUpperCase()}`;
}
