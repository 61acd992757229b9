import { getGroup, type CardLibrary } from '@steady/domain/cards/card-library';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';

/**
 * The ids of the groups opened since the main group, the current one last. It is in memory only,
 * so the app always starts on the main group and its urgent cards.
 */
const groupStackValue: LocalValue<string[]> = {
  key: 'cardGroupStack',
  isPerPerson: true,
  defaultValue: [],
  isMemoryOnly: true,
};

/** The group that Cards and its edit mode show. */
export function useSelectedGroup(library: CardLibrary) {
  const [stack, setStack] = useLocalValue(groupStackValue);
  return {
    group: getGroup(library, stack.at(-1) ?? null),
    previousGroup: getGroup(library, stack.at(-2) ?? null),
    selectGroup: (groupId: string | null) => setStack(groupId === null ? [] : [groupId]),
    selectPreviousGroup: () => setStack(stack.slice(0, -1)),
    followLink: (groupId: string): void => {
      // Links can loop, as a "Home" card does.
      const index = stack.indexOf(groupId);
      setStack(index === -1 ? [...stack, groupId] : stack.slice(0, index + 1));
    },
  };
}
