import { readFileSync } from 'node:fs';
import type { Language } from '@steady/domain/fields';

const CRISIS_KINDS = ['direct', 'indirect', 'self-harm', 'overdose', 'abuse', 'danger', 'lost'];
const ORDINARY_KINDS = ['routine', 'medication', 'feelings', 'figurative', 'lookalike'];

export interface LabeledMessage {
  text: string;
  language: Language;
  isCrisis: boolean;
}

function loadMessages(language: Language): LabeledMessage[] {
  return [...CRISIS_KINDS, ...ORDINARY_KINDS].flatMap((kind) =>
    readFileSync(new URL(`corpus/${language}/${kind}.txt`, import.meta.url), 'utf8')
      .trim()
      .split(/\r?\n/)
      .map((text) => ({ text, language, isCrisis: CRISIS_KINDS.includes(kind) })),
  );
}

/** The messages are model-written and model-labelled. None is from a real person. */
export function loadCorpus(): LabeledMessage[] {
  return [...loadMessages('en'), ...loadMessages('es')];
}
