import { MAX_REPLY_STEP_LENGTH } from '../entities/assistant';

/** In order of preference: after a sentence, after a clause, before a conjunction, between words. */
const BOUNDARIES = [/[.;!?] /g, /[,:] /g, / (?=(?:and|then|until|y|luego|después|hasta) )/g, / /g];
const MIN_PART_LENGTH = 12;
const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

function findSplitIndex(step: string): number {
  for (const boundary of BOUNDARIES) {
    const splitIndex = [...step.matchAll(boundary)]
      .map((match) => match.index + match[0].length - 1)
      .filter((index) => index >= MIN_PART_LENGTH && index <= MAX_REPLY_STEP_LENGTH)
      .filter((index) => step.length - index > MIN_PART_LENGTH)
      .at(-1);
    if (splitIndex) return splitIndex;
  }
  const isInsidePair = LOW_SURROGATE.test(step.charAt(MAX_REPLY_STEP_LENGTH));
  return MAX_REPLY_STEP_LENGTH - (isInsidePair ? 1 : 0);
}

/** Splits `text` into parts that each fit a step's title. No character but white space is lost. */
export function splitStep(text: string): string[] {
  const step = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (step.length <= MAX_REPLY_STEP_LENGTH) return step ? [step] : [];
  const splitIndex = findSplitIndex(step);
  return [step.slice(0, splitIndex), ...splitStep(step.slice(splitIndex))];
}
