import { foldText } from './fold-text';
import { groupBy } from './group-by';

export interface TagCount {
  tag: string;
  count: number;
}

/** "Noise", "noise " and "NOISE" are one tag, spelled as it first appears. Blank text is no tag. */
export function countTags(texts: readonly string[]): TagCount[] {
  return [...groupBy(texts, foldText).values()].flatMap((spellings) => {
    const tag = spellings[0]?.trim();
    return tag ? { tag, count: spellings.length } : [];
  });
}

export function listUniqueTags(texts: readonly string[]): string[] {
  return countTags(texts).map(({ tag }) => tag);
}

export function findTag(tags: readonly string[], text: string): string | undefined {
  const foldedText = foldText(text);
  return tags.find((tag) => foldText(tag) === foldedText);
}
