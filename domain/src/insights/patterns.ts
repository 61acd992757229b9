import { isHardEmotion } from '../emotions/hard-emotions';
import { EMOTIONS, type EmotionEntry } from '../entities/emotions';
import type { EntityData } from '../entities/registry';
import { groupBy } from '../group-by';
import type { Timeline } from '../schedule/timeline';
import { adjustPValue, buildContingency, runExactTest, type Contingency } from './exact-test';
import { groupByFactor, type Factor, type FactorGroup } from './pattern-factors';

type CalmSession = EntityData<'calmSession'>;

export const PATTERN_DAY_COUNT = 30;
/** The accepted probability that a month of unrelated check-ins shows any pattern at all. */
const FAMILY_ERROR_RATE = 0.03;
/** One or two hard days with many check-ins are an event, not a pattern. */
const MIN_SUPPORTING_DAY_COUNT = 3;
const MIN_GROUP_SIZE = 5;
const MIN_GOOD_RATING = 4;

/** One emotion, or `hard` for the hard emotions together. */
const OUTCOMES = [...EMOTIONS, 'hard'] as const;
export type Outcome = (typeof OUTCOMES)[number];

type Claim =
  | { kind: 'emotion'; outcome: Outcome; factor: Factor }
  | { kind: 'calming'; activity: CalmSession['activity'] };

/**
 * For `emotion`, the group is the check-ins with `outcome`, and a match has `factor`.
 * For `calming`, the group is the rated sessions of `activity`, and a match is rated 4 or 5.
 */
export type Pattern = Claim & Contingency;

function testClaim<Item extends { date: string }>(
  claim: Claim,
  items: readonly Item[],
  isInGroup: (item: Item) => boolean,
  isMatch: (item: Item) => boolean,
) {
  const table = buildContingency(items, isInGroup, isMatch);
  const supportingDays = [...groupBy(items.filter(isMatch), ({ date }) => date).values()].filter(
    (matches) => matches.filter(isInGroup).length > matches.length / 2,
  );
  const hasEnoughData =
    supportingDays.length >= MIN_SUPPORTING_DAY_COUNT &&
    Math.min(table.groupSize, table.otherSize) >= MIN_GROUP_SIZE;
  return { pattern: { ...claim, ...table }, hasEnoughData, ...runExactTest(table) };
}

function testFactor(entries: readonly EmotionEntry[], { factor, members }: FactorGroup) {
  return OUTCOMES.map((outcome) =>
    testClaim(
      { kind: 'emotion', outcome, factor },
      entries,
      ({ emotion }) => (outcome === 'hard' ? isHardEmotion(emotion) : emotion === outcome),
      (entry) => members.has(entry),
    ),
  );
}

function testActivities(sessions: readonly CalmSession[]) {
  const ratedSessions = sessions.filter(({ afterRating }) => afterRating !== null);
  return [...new Set(ratedSessions.map(({ activity }) => activity))].map((activity) =>
    testClaim(
      { kind: 'calming', activity },
      ratedSessions,
      (session) => session.activity === activity,
      ({ afterRating }) => (afterRating ?? 0) >= MIN_GOOD_RATING,
    ),
  );
}

/**
 * The associations that chance is unlikely to explain, allowing for how many were tried.
 * The strongest comes first, and each factor yields at most one.
 */
export function findPatterns(
  entries: readonly EmotionEntry[],
  sessions: readonly CalmSession[],
  zones: Timeline<string>,
): Pattern[] {
  const testGroups = [
    ...groupByFactor(entries, zones).map((group) => testFactor(entries, group)),
    testActivities(sessions),
  ];
  const allTests = testGroups.flat();
  const comparePValues = (a: { pValue: number }, b: { pValue: number }) => a.pValue - b.pValue;

  return testGroups
    .flatMap((tests) =>
      tests
        .filter(({ hasEnoughData }) => hasEnoughData)
        .sort(comparePValues)
        .slice(0, 1),
    )
    .filter(({ pValue }) => adjustPValue(pValue, allTests) <= FAMILY_ERROR_RATE)
    .sort(comparePValues)
    .map(({ pattern }) => pattern);
}
