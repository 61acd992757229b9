import { splitWords } from '@steady/domain/assistant/spelling';
import { createFeatureExtractor } from '@steady/domain/crisis-model/features';
import { BIAS, WEIGHT_SCALE, type CrisisModel } from '@steady/domain/crisis-model/scorer';
import type { Language } from '@steady/domain/fields';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { LabeledMessage } from './corpus';
import { fitLinearSvm, type Example } from './linear-svm';

/** Bounds the size of the model file, which ships in the app. */
const MAX_FEATURE_COUNT = 12_000;
const MIXING_INTERVAL = 2;
const MIXING_SEED = 1;

function buildVocabulary(messages: LabeledMessage[], language: Language): string {
  const words = messages
    .filter((message) => message.language === language)
    .flatMap(({ text }) => splitWords(text));
  return [...new Set(words)].sort().join(' ');
}

/**
 * Joins a sample of `messages` with a random ordinary one and keeps the label. Without these
 * examples, an everyday remark would cancel the crisis wording beside it.
 */
function buildMixedMessages(messages: LabeledMessage[], language: Language): LabeledMessage[] {
  const random = mersenne(MIXING_SEED);
  const candidates = messages.filter((message) => message.language === language);
  const remarks = candidates.filter(({ isCrisis }) => !isCrisis).map(({ text }) => text);
  return candidates
    .filter((_message, index) => index % MIXING_INTERVAL === 0)
    .map((message, index) => {
      const parts = [message.text, remarks[uniformInt(random, 0, remarks.length - 1)]];
      return { ...message, text: (index % 2 === 0 ? parts : parts.reverse()).join(', ') };
    });
}

/** Keeps the features that have the largest weights in a fit over all of them. */
function selectFeatures(examples: Example[]): Example[] {
  const selected = new Map(
    [...fitLinearSvm(examples, BIAS)]
      .sort(([, first], [, second]) => Math.abs(second) - Math.abs(first))
      .slice(0, MAX_FEATURE_COUNT),
  );
  return examples.map(({ features, label }) => ({
    features: new Map([...features].filter(([name]) => selected.has(name))),
    label,
  }));
}

export function trainModel(messages: LabeledMessage[]): CrisisModel {
  const vocabulary = { en: buildVocabulary(messages, 'en'), es: buildVocabulary(messages, 'es') };
  const extractFeatures = createFeatureExtractor(vocabulary);
  const mixedMessages = [
    ...buildMixedMessages(messages, 'en'),
    ...buildMixedMessages(messages, 'es'),
  ];
  const examples = [...messages, ...mixedMessages].map<Example>(({ text, isCrisis }) => ({
    features: extractFeatures(text),
    label: isCrisis ? 1 : -1,
  }));
  const weights = fitLinearSvm(selectFeatures(examples), BIAS);

  const featuresByWeight: Record<string, string> = {};
  for (const name of [...weights.keys()].sort()) {
    const weight = Math.round((weights.get(name) ?? 0) * WEIGHT_SCALE);
    const names = featuresByWeight[weight];
    if (weight !== 0) featuresByWeight[weight] = names ? `${names} ${name}` : name;
  }
  return { vocabulary, featuresByWeight };
}
