import { isImperative } from './imperatives';
import { formatStep, parseInstructions, type Instructions } from './parse-instructions';

/** "Turn this into steps:" asks for the list that follows, and is not its title. */
const LIST_REQUEST = /^[^:\n]*\b(?:steps|list|pasos|lista)\b[^:\n\d]*[:\n]\s*/i;
const INLINE_NUMBER = / (?=\d{1,2}[.)] \p{L})/gu;
const ITEM_SEPARATOR =
  /\s*[,;]\s+(?:(?:and|y) )?(?:(?:then|luego|después) )?| (?:(?:and|y) )?(?:then|luego|después(?! de)) /i;
const CONJUNCTION = / (?:and|y) /gi;
/** Lines that hold one of these are remarks or questions, not the items of a list. */
const CONVERSATION = /\?|\b(i|im|is|am|are|you|hi|hello|feel|too|estoy|es|hay|me|no|tengo|hola)\b/i;
const MIN_PLAIN_LINE_COUNT = 3;

/** Splits at "and" only before a verb, so "salt and pepper" stays whole. */
function splitAtVerbs(clause: string): string[] {
  for (const { index, 0: conjunction } of clause.matchAll(CONJUNCTION)) {
    const rest = clause.slice(index + conjunction.length);
    if (isImperative(rest)) return [clause.slice(0, index), ...splitAtVerbs(rest)];
  }
  return [clause];
}

/** The items of one sentence: "wash, dry and put away" has three. */
export function splitClauses(sentence: string): string[] {
  return sentence.split(ITEM_SEPARATOR).flatMap(splitAtVerbs).map(formatStep).filter(Boolean);
}

/** Accepts more than `parseInstructions`, because in typed text every line break is deliberate. */
export function parseTypedList(message: string): Instructions {
  const isRequested = LIST_REQUEST.test(message);
  const body = message.replace(LIST_REQUEST, '');
  const text = /^1[.)] .*$/.test(body) ? body.replace(INLINE_NUMBER, '\n') : body;
  const lines = text.split('\n').map(formatStep).filter(Boolean);
  const parsed = parseInstructions(text);
  if (parsed.steps.length >= 2) return parsed;

  const [firstLine = ''] = lines;
  const title = firstLine.endsWith(':') ? firstLine.slice(0, -1) : '';
  const items = lines.length === 1 ? splitClauses(firstLine) : lines.slice(title ? 1 : 0);
  const isMostlyImperative = items.filter(isImperative).length > items.length / 2;
  const isPlainList = isMostlyImperative || (lines.length > 1 && !CONVERSATION.test(text));
  const isList =
    isRequested || title !== '' || (items.length >= MIN_PLAIN_LINE_COUNT && isPlainList);
  return { title, steps: isList && items.length >= 2 ? items : [] };
}
