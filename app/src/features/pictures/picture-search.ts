import { LANGUAGES, type Language } from '@steady/domain/fields';
import { foldText } from '@steady/domain/fold-text';
import { pictureKeywords as en } from '../../i18n/en/picture-keywords';
import { pictureKeywords as es } from '../../i18n/es/picture-keywords';

export type PictureCategory = keyof typeof en;
export const PICTURE_CATEGORIES = Object.keys(en) as PictureCategory[];

interface PictureEntry {
  name: string;
  category: PictureCategory;
  label: string;
  words: string[];
}

/** Shorter words, such as "to" and "de", count only when the query has no other. */
const MIN_SIGNIFICANT_LENGTH = 3;
const OTHER_LANGUAGE_WEIGHT = 0.6;

function splitWords(text: string): string[] {
  return foldText(text).match(/[a-z\d]+/g) ?? [];
}

function buildEntries(keywords: typeof es): PictureEntry[] {
  return PICTURE_CATEGORIES.flatMap((category) =>
    Object.entries<string>(keywords[category]).map(([name, text]) => ({
      name,
      category,
      label: text.replace(/,.*/, ''),
      words: splitWords(text),
    })),
  );
}

const ENTRIES = { en: buildEntries(en), es: buildEntries(es) };

function scoreWord(queryWord: string, words: string[]): number {
  const isWholeWord = (word: string) => [word, `${word}s`, `${word}es`].includes(queryWord);
  if (words.some(isWholeWord)) return 2;
  return words.some((word) => word.startsWith(queryWord)) ? 1 : 0;
}

export function listPictures(category: PictureCategory, language: Language): PictureEntry[] {
  return ENTRIES[language].filter((entry) => entry.category === category);
}

/** Matches any word of `query` in either language, best match first. Labels are in `language`. */
export function searchPictures(query: string, language: Language): PictureEntry[] {
  const allWords = splitWords(query);
  const significantWords = allWords.filter(({ length }) => length >= MIN_SIGNIFICANT_LENGTH);
  const queryWords = significantWords.length > 0 ? significantWords : allWords;

  const scores = new Map<string, number>();
  const getScore = ({ name }: PictureEntry) => scores.get(name) ?? 0;
  for (const entryLanguage of LANGUAGES) {
    const weight = entryLanguage === language ? 1 : OTHER_LANGUAGE_WEIGHT;
    for (const entry of ENTRIES[entryLanguage]) {
      const labelBonus = foldText(entry.label) === foldText(query) ? 1 : 0;
      const score = queryWords.reduce(
        (sum, word) => sum + scoreWord(word, entry.words),
        labelBonus,
      );
      scores.set(entry.name, Math.max(getScore(entry), score * weight));
    }
  }
  return ENTRIES[language]
    .filter((entry) => getScore(entry) > 0)
    .sort((a, b) => getScore(b) - getScore(a));
}
