import { foldText } from '@steady/domain/fold-text';
import type { Catalog } from './catalog';
import type { ResponseEntry } from './response-files';

/** The best match for `text`, unless `text` negates it or reports that its task is already done. */
export function selectEntry(catalog: Catalog, text: string): ResponseEntry | undefined {
  const { phrases, findBestMatch, findEntry } = catalog;
  const entry = findBestMatch(text)?.entry;
  // Punctuation stays, because "no, estoy triste" negates nothing.
  const plainText = foldText(text).replace(/['’]/g, '');

  if (entry?.category === 'tasks') {
    const isCompleted = phrases.completion.test(plainText) && !phrases.request.test(plainText);
    return isCompleted ? findEntry(phrases.completionTitle) : entry;
  }
  if (!entry?.negatedTarget) return entry;
  // A trigger such as "not good" contains its negation, and does not match without it.
  if (findBestMatch(plainText.replace(phrases.negatedWord, '$1'))?.entry !== entry) return entry;
  const affirmedEntry = findBestMatch(plainText.replace(phrases.negatedWord, ''))?.entry;
  return affirmedEntry ?? findEntry(entry.negatedTarget);
}
