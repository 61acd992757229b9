import { foldText } from '@steady/domain/fold-text';
import { isImperative } from './imperatives';

export interface Instructions {
  title: string;
  steps: string[];
}

const NUMBER_MARKER =
  /^(?:(?:[Ss]tep|STEP|[Pp]aso|PASO) ?\d{1,2}\b ?[.:)–—-]?|\(?\d{1,2} ?[.,:)–-]+(?!\d)|\d{1,2} (?=\p{Lu})|[a-lI][.)] )\s*/u;
/** Text recognition reads a round bullet as "e", "o" or one of several symbols. */
const BULLET_MARKER =
  /^(?:[-–—•·*+>»«°¢©®=■□▪●○☐✓✔]+(?: \[[ x]?\])?|\[[ x]?\]|[eo.] (?=\p{Lu}))\s*/u;
const LEADING_TIME = /^\d{1,2}[:.]\d\d\b/;
const SUPPLIES_HEADING =
  /^(ingredient(e?s)|(what )?you( will|'ll)? need|materiale?s|equipment|tools|(que )?necesitas|necesitaras)\b/;
const METHOD_HEADING =
  /^(method|directions|instructions|steps|preparation|preparacion|elaboracion|instrucciones|pasos):?$/;
const UNFINISHED_ENDING =
  /(,| (a|an|the|and|or|to|of|in|on|with|press|el|la|los|las|un|una|y|de|en|con))$/;
const SENTENCE_BOUNDARY = /(?<=[.!?])(?<!\b(?:Dra?|Mrs?|Ms|Sra?|St)\.)\s+(?=[\p{Lu}¡¿])/u;
const MAX_TITLE_LENGTH = 60;

function stripMarker(line: string): string {
  return line.replace(BULLET_MARKER, '').replace(NUMBER_MARKER, '');
}

function isListItem(line: string): boolean {
  return stripMarker(line) !== line || LEADING_TIME.test(line);
}

export function formatStep(text: string): string {
  const step = text.trim().replace(/[.,;]$/, '');
  return step.charAt(0).toUpperCase() + step.slice(1);
}

/** Drops a list of ingredients or materials, which looks like steps and is not. */
function dropSupplies(lines: string[]): string[] {
  let isInSupplies = false;
  return lines.filter((line) => {
    const isMethodHeading = METHOD_HEADING.test(foldText(line));
    // One word is an ingredient even if it is also a verb: "Water", "Sal".
    const isInstruction = stripMarker(line).includes(' ') && isImperative(stripMarker(line));
    if (SUPPLIES_HEADING.test(foldText(line))) isInSupplies = true;
    else if (isMethodHeading || isInstruction) isInSupplies = false;
    return !isInSupplies && !isMethodHeading;
  });
}

/** Joins each wrapped line to the one before it. Blank lines stay. */
function unwrapLines(lines: string[]): string[] {
  const unwrapped: string[] = [];
  for (const line of lines) {
    const previous = unwrapped.at(-1);
    const continuesSentence = /^[\p{Ll}\d(]/u.test(line) || UNFINISHED_ENDING.test(previous ?? '');
    const continuesItem = isListItem(previous ?? '') && !isImperative(line) && !line.endsWith(':');
    if (previous && line && !isListItem(line) && (continuesSentence || continuesItem)) {
      const start = /\p{L}-$/u.test(previous) ? previous.slice(0, -1) : `${previous} `;
      unwrapped[unwrapped.length - 1] = start + line;
    } else {
      unwrapped.push(line);
    }
  }
  return unwrapped;
}

function findTitle([first = '', second = '', ...rest]: string[]): string {
  if (isListItem(first) || first.length > MAX_TITLE_LENGTH || first.endsWith('.')) return '';
  const isSetApart = second === '' ? rest.length > 0 : isListItem(second);
  return isSetApart || !isImperative(first) ? first : '';
}

function extractSteps(lines: string[]): string[] {
  if (lines.filter(isListItem).length >= 2) {
    // Text recognition can lose a marker, so an unmarked instruction is a step too.
    return lines.filter((line) => isListItem(line) || isImperative(line)).map(stripMarker);
  }
  const sentences = lines.flatMap((line) => stripMarker(line).split(SENTENCE_BOUNDARY));
  const imperativeCount = sentences.filter(isImperative).length;
  if (imperativeCount < 2 || imperativeCount < sentences.length / 2) return [];
  return sentences.slice(sentences.findIndex(isImperative));
}

/** Finds numbered, bulleted or paragraph instructions in `text`. Other prose yields no steps. */
export function parseInstructions(text: string): Instructions {
  const lines = unwrapLines(dropSupplies(text.split('\n').map((line) => line.trim())));
  const title = findTitle(lines);
  const steps = extractSteps(lines.slice(title ? 1 : 0).filter(Boolean));
  return { title: title.replace(/:$/, ''), steps: steps.map(formatStep).filter(Boolean) };
}
