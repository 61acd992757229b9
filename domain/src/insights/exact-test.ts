/** A 2 × 2 contingency table: how often something held inside a group, and outside it. */
export interface Contingency {
  groupMatchCount: number;
  groupSize: number;
  otherMatchCount: number;
  otherSize: number;
}

export interface ExactTest {
  pValue: number;
  /** Every p-value that a table with the same margins could have, in descending order. */
  attainablePValues: number[];
}

/** Tolerance for rounding errors, so that two equal p-values compare as equal. */
const RELATIVE_TOLERANCE = 1e-9;

export function buildContingency<Item>(
  items: readonly Item[],
  isInGroup: (item: Item) => boolean,
  isMatch: (item: Item) => boolean,
): Contingency {
  const group = items.filter(isInGroup);
  const groupMatchCount = group.filter(isMatch).length;
  return {
    groupMatchCount,
    groupSize: group.length,
    otherMatchCount: items.filter(isMatch).length - groupMatchCount,
    otherSize: items.length - group.length,
  };
}

function computeLogBinomial(n: number, k: number): number {
  let sum = 0;
  for (let index = 1; index <= k; index++) sum += Math.log((n - k + index) / index);
  return sum;
}

/** Fisher's exact test, one-sided: are matches more frequent in the group than outside it? */
export function runExactTest(table: Contingency): ExactTest {
  const { groupMatchCount, groupSize, otherMatchCount, otherSize } = table;
  const matchCount = groupMatchCount + otherMatchCount;
  const logTableCount = computeLogBinomial(groupSize + otherSize, matchCount);
  const minCount = Math.max(0, matchCount - otherSize);
  const attainablePValues: number[] = [];

  let tailProbability = 0;
  for (let count = Math.min(groupSize, matchCount); count >= minCount; count--) {
    tailProbability += Math.exp(
      computeLogBinomial(groupSize, count) +
        computeLogBinomial(otherSize, matchCount - count) -
        logTableCount,
    );
    attainablePValues.unshift(tailProbability);
  }
  return { pValue: attainablePValues[groupMatchCount - minCount] ?? 1, attainablePValues };
}

/**
 * An upper bound on the probability that chance alone takes any of `tests` to `pValue` or below.
 * It is Bonferroni's bound for discrete tests: one with too little data to get there adds nothing.
 */
export function adjustPValue(pValue: number, tests: readonly ExactTest[]): number {
  const threshold = pValue * (1 + RELATIVE_TOLERANCE);
  return tests.reduce(
    (sum, { attainablePValues }) =>
      sum + (attainablePValues.find((attainable) => attainable <= threshold) ?? 0),
    0,
  );
}
