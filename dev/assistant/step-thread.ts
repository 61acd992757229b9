import { splitWords } from '@steady/domain/assistant/spelling';
import type { ChatMessage } from '@steady/domain/entities/assistant';
import type { AssistantReply, AssistantRequest } from '@steady/server/assistant/assistant-service';
import type { Catalog } from './catalog';
import { isImperative } from './imperatives';
import { splitClauses } from './parse-typed-list';

type StepList = Pick<ChatMessage, 'steps' | 'routineName'>;

const WHICH_STEP_TOPIC = 'which-step';
const CURRENT_STEP_TOPIC = /^step:(\d+)$/;

function findStepIndex({ phrases }: Catalog, text: string, stepCount: number): number | undefined {
  const words = splitWords(text);
  const digits = words.find((word) => /^\d+$/.test(word));
  if (digits) return Number(digits) - 1;
  if (words.includes(phrases.lastWord)) return stepCount - 1;
  // The last match wins, because "the second one" also contains "one".
  const indexes = phrases.numberWords.flatMap((forms, index) =>
    splitWords(forms).some((form) => words.includes(form)) ? [index] : [],
  );
  return indexes.at(-1);
}

/** The step that `messages` last reached. A remark about something else does not reset it. */
function findCurrentIndex(messages: Pick<ChatMessage, 'topic'>[]): number | undefined {
  const digits = messages.flatMap(({ topic }) => CURRENT_STEP_TOPIC.exec(topic)?.[1] ?? []).at(-1);
  return digits === undefined ? undefined : Number(digits);
}

/** From the task's own entry, else the step's clauses, else the task that the step names. */
function findSubsteps(catalog: Catalog, routineName: string, step: string): string[] {
  const ownEntry = catalog.findEntry(routineName);
  const listed = ownEntry?.steps.find(({ title }) => title === step)?.substeps ?? [];
  if (listed.length > 0) return listed;
  const clauses = splitClauses(step);
  if (clauses.length > 1 && clauses.every(isImperative)) return clauses;
  const entry = catalog.findBestMatch(step)?.entry;
  const isOtherTask = entry?.category === 'tasks' && entry !== ownEntry;
  return isOtherTask ? entry.steps.map(({ title }) => title) : [];
}

function expandStep(catalog: Catalog, list: StepList, index: number | undefined): AssistantReply {
  const { phrases } = catalog;
  const { steps, routineName } = list;
  const step = index === undefined ? undefined : steps[index];
  if (index === undefined || step === undefined) {
    return { text: phrases.askWhichStep(steps.length), topic: WHICH_STEP_TOPIC };
  }
  const topic = `step:${index}`;
  const substeps = findSubsteps(catalog, routineName, step);
  if (substeps.length === 0) return { text: phrases.describeSmallestStep(step), topic };
  return {
    text: phrases.describeExpansion(index + 1, index + substeps.length),
    steps: [...steps.slice(0, index), ...substeps, ...steps.slice(index + 1)],
    routineName,
    topic,
  };
}

function presentStep({ phrases }: Catalog, { steps }: StepList, index: number): AssistantReply {
  const step = steps[index];
  if (step === undefined) return { text: phrases.stepsFinished, topic: `step:${steps.length}` };
  return {
    text: phrases.describeStep(index + 1, steps.length, step),
    suggestions: phrases.stepSuggestions,
    topic: `step:${index}`,
  };
}

/** Answers a message about the latest list of steps in the history. Null for any other message. */
export function continueSteps(
  catalog: Catalog,
  { text, history }: AssistantRequest,
): AssistantReply | null {
  const list = history.filter(({ steps }) => steps.length > 0).at(-1);
  if (!list) return null;
  const { commands } = catalog.phrases;
  const scoreTriggers = catalog.createScorer(text);
  const entryScore = catalog.findBestMatch(text)?.score ?? 0;
  const hasCommand = (triggers: string[]) => scoreTriggers(triggers) >= Math.max(entryScore, 1);

  const topic = history.at(-1)?.topic ?? '';
  const currentIndex = findCurrentIndex(history.slice(history.lastIndexOf(list)));
  const namedIndex = findStepIndex(catalog, text, list.steps.length);

  // These words have entries of their own, and are commands only directly after a step.
  if (CURRENT_STEP_TOPIC.test(topic) && currentIndex !== list.steps.length) {
    if (scoreTriggers(commands.stuck) > 0) return expandStep(catalog, list, currentIndex);
    if (scoreTriggers(commands.pause) > 0) return { text: catalog.phrases.stepsPaused };
  }
  if (hasCommand(commands.start)) return presentStep(catalog, list, 0);
  if (hasCommand(commands.expand) || (topic === WHICH_STEP_TOPIC && namedIndex !== undefined)) {
    return expandStep(catalog, list, namedIndex ?? currentIndex);
  }
  if (hasCommand(commands.next)) return presentStep(catalog, list, (currentIndex ?? -1) + 1);
  if (hasCommand(commands.previous)) {
    return presentStep(catalog, list, Math.max(0, (currentIndex ?? 0) - 1));
  }
  if (namedIndex !== undefined && hasCommand(commands.show) && list.steps[namedIndex]) {
    return presentStep(catalog, list, namedIndex);
  }
  return null;
}
