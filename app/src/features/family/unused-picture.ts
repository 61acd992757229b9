import type { PictureRef } from '@steady/domain/fields';
import type { PictureName } from '../pictures/picture-names';

const DEFAULT_PICTURES: PictureName[] = ['fox', 'panda', 'turtle', 'penguin', 'sauropod', 'rocket'];

/** The picture of a new profile. A child who does not read finds their profile by it. */
export function findUnusedPicture(people: { picture: PictureRef | null }[]): PictureName {
  const usedNames = people.map(({ picture }) => picture?.kind === 'bundled' && picture.name);
  return DEFAULT_PICTURES.find((name) => !usedNames.includes(name)) ?? 'star';
}
