import { splitStep } from '@steady/domain/assistant/split-step';
import { chatMessageSchema, MAX_REPLY_STEP_COUNT } from '@steady/domain/entities/assistant';
import type { AssistantReply, AssistantRequest } from '@steady/server/assistant/assistant-service';
import type { Catalog } from './catalog';
import type { Instructions } from './parse-instructions';
import { readInstructions } from './photo-steps';
import type { ResponseEntry } from './response-files';
import { continueSteps } from './step-thread';

const MAX_QUOTED_TEXT_LENGTH = 3000;
/** Half of a reply's limit, which leaves capacity for substeps. */
const MAX_LIST_STEP_COUNT = MAX_REPLY_STEP_COUNT / 2;

function describeEntry({ phrases }: Catalog, { category, title, text }: ResponseEntry): string {
  if (category === 'tasks') return phrases.introduceTask(title);
  return category === 'idioms' ? phrases.explainIdiom(title, text) : text;
}

export function buildEntryReply(catalog: Catalog, entry: ResponseEntry): AssistantReply {
  const { category, title, steps, actions, suggestions } = entry;
  return {
    text: describeEntry(catalog, entry),
    steps: steps.map((step) => step.title),
    routineName: steps.length > 0 ? title : '',
    actions,
    suggestions: category === 'tasks' ? catalog.phrases.listSuggestions : suggestions,
    topic: title,
  };
}

export function buildListReply(
  { phrases, findBestMatch }: Catalog,
  introduction: string,
  { title, steps }: Instructions,
): AssistantReply {
  if (steps.flatMap(splitStep).length > MAX_LIST_STEP_COUNT) {
    return { text: phrases.describeListLimit(MAX_LIST_STEP_COUNT) };
  }
  const mentionsMedication = steps.some((step) => findBestMatch(step)?.entry.category === 'safety');
  return {
    text: mentionsMedication ? `${introduction}\n${phrases.medicationInList}` : introduction,
    steps,
    routineName: chatMessageSchema.shape.routineName.catch('').parse(title),
    suggestions: phrases.listSuggestions,
  };
}

export async function buildPhotoReply(
  catalog: Catalog,
  photo: Uint8Array,
  signal: AbortSignal,
): Promise<AssistantReply> {
  const { phrases } = catalog;
  const { text, ...instructions } = await readInstructions(photo, signal);
  if (text === '') return { text: phrases.photoUnreadable };
  if (instructions.steps.length > 0) {
    return buildListReply(catalog, phrases.photoSteps, instructions);
  }
  const isShortened = text.length > MAX_QUOTED_TEXT_LENGTH;
  const quote = isShortened ? `${text.slice(0, MAX_QUOTED_TEXT_LENGTH)}…` : text;
  return { text: `${phrases.photoWithoutSteps}\n\n${quote}` };
}

/** Answers a message that has a meaning only after the previous reply. Null for any other. */
export function continueThread(catalog: Catalog, request: AssistantRequest): AssistantReply | null {
  const previous = request.history.at(-1);
  if (previous?.role !== 'assistant' || previous.language !== catalog.language) return null;
  const scoreTriggers = catalog.createScorer(request.text);
  if (scoreTriggers(catalog.phrases.commands.repeat) > 0) return previous;

  const entryScore = catalog.findBestMatch(request.text)?.score ?? 0;
  const transition = catalog
    .findEntry(previous.topic)
    ?.transitions.find(({ triggers }) => scoreTriggers(triggers) >= Math.max(entryScore, 1));
  const target = catalog.findEntry(transition?.target);
  return target ? buildEntryReply(catalog, target) : continueSteps(catalog, request);
}
