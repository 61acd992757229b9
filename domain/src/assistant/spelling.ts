import { foldText } from '../fold-text';

const LETTER_BY_SYMBOL: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '3': 'e',
  '4': 'a',
  '!': 'i',
  '*': 'i',
  '@': 'a',
  $: 's',
};

/** Lowercase ASCII words. Apostrophes are dropped, and a symbol inside a word becomes its letter. */
export function splitWords(text: string): string[] {
  const plainText = foldText(text)
    .replace(/['’‘`´]/g, '')
    .replace(
      /\b([a-z]{1,4})([0134!*@$])(?=[a-z])/g,
      (_match, start: string, symbol: string) => `${start}${LETTER_BY_SYMBOL[symbol]}`,
    );
  return plainText.match(/[a-z]+|\d+/g) ?? [];
}

/** Equal for spellings that sound alike or differ in repeated letters: "kiero" and "quierooo". */
export function toPhoneticKey(word: string): string {
  return word
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/qu|q|c(?!h)/g, 'k')
    .replace(/g(?=[ei])/g, 'j')
    .replace(/v/g, 'b')
    .replace(/^h(?=[aeiou].{3})/, '')
    .replace(/(.)\1+/g, '$1');
}

/** One insertion, deletion, substitution or transposition apart. */
function isOneEditApart(first: string, second: string, minSubstitutionLength: number): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  const hasEqualRest = (firstOffset: number, secondOffset: number) =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  if (isTransposed && hasEqualRest(2, 2)) return true;

  // Among short words one edit usually gives another real word: "piles" and "pills".
  const length = Math.max(first.length, second.length);
  if (length >= 5 && (hasEqualRest(1, 0) || hasEqualRest(0, 1))) return true;
  return length >= minSubstitutionLength && hasEqualRest(1, 1);
}

/**
 * Returns a function that maps a misspelling to one of `keywords`. It leaves every other word
 * unchanged, and never treats one of `knownWords` as a misspelling. A wrong letter is corrected
 * only in a word of at least `minSubstitutionLength` letters.
 */
export function createSpellingCorrector(
  keywords: string[],
  knownWords: string[],
  minSubstitutionLength = 6,
) {
  const correctWords = new Set([...keywords, ...knownWords]);
  const keywordByKey = new Map(keywords.map((keyword) => [toPhoneticKey(keyword), keyword]));

  return function correctWord(word: string): string {
    if (word.length < 3 || correctWords.has(word)) return word;
    return (
      keywordByKey.get(toPhoneticKey(word)) ??
      keywords.find(
        (keyword) => keyword[0] === word[0] && isOneEditApart(word, keyword, minSubstitutionLength),
      ) ??
      word
    );
  };
}
