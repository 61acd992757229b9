import { readFileSync } from 'node:fs';
import { chatMessageSchema, type ReplyAction } from '@steady/domain/entities/assistant';
import type { Language } from '@steady/domain/fields';

/** On equal scores, an entry of an earlier file wins. docs/reference/local-assistant.md gives the format. */
const CATEGORIES = ['safety', 'scripts', 'tasks', 'guides', 'idioms', 'conversation'] as const;
type Category = (typeof CATEGORIES)[number];

export interface ResponseEntry {
  category: Category;
  /** Unique in its language. It names a task's routine, and is the wording of an idiom. */
  title: string;
  triggers: string[];
  text: string;
  steps: { title: string; substeps: string[] }[];
  actions: ReplyAction[];
  suggestions: string[];
  /** Triggers that apply only to the next message, with the title of the entry that answers it. */
  transitions: { triggers: string[]; target: string }[];
  /** The title of the entry that answers when the message negates the trigger: "not happy". */
  negatedTarget: string | undefined;
}

const FIELD_LINE = /^(match|say|step|card|calm|suggest|on|negated): (.+)$/;

function parseEntry(category: Category, block: string): ResponseEntry {
  const [title = '', ...lines] = block.trim().split(/\r?\n/);
  const fields = lines.map((line) => {
    const [, name, value] = FIELD_LINE.exec(line) ?? [];
    if (!value) throw new SyntaxError(`Invalid line in ${category} entry "${title}": ${line}`);
    return { name, value };
  });
  const listValues = (fieldName: string) =>
    fields.filter(({ name }) => name === fieldName).map(({ value }) => value);
  const splitAlternatives = (value: string) => value.split(' | ');

  return {
    category,
    title,
    triggers: listValues('match').flatMap(splitAlternatives),
    text: listValues('say').join('\n'),
    steps: listValues('step').map((value) => {
      const [stepTitle = '', ...substeps] = value.split(' > ');
      return { title: stepTitle, substeps };
    }),
    actions: chatMessageSchema.shape.actions.parse([
      ...listValues('calm').map((activity) => ({ kind: 'calm', activity })),
      ...listValues('card').map((text) => ({ kind: 'card', text })),
    ]),
    suggestions: listValues('suggest').flatMap(splitAlternatives),
    transitions: listValues('on').map((value) => {
      const [triggers = '', target = ''] = value.split(' > ');
      return { triggers: splitAlternatives(triggers), target };
    }),
    negatedTarget: listValues('negated')[0],
  };
}

export function loadResponseEntries(language: Language): ResponseEntry[] {
  return CATEGORIES.flatMap((category) => {
    const url = new URL(`responses/${language}/${category}.txt`, import.meta.url);
    const blocks = readFileSync(url, 'utf8').split(/^# /m).slice(1);
    return blocks.map((block) => parseEntry(category, block));
  });
}
