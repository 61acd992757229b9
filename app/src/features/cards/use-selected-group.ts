import { getGroup, type CardLibrary } from '@steady/domain/cards/card-library';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';

/** In memory only, so the app always starts on the main group and its urgent cards. */
const groupSelectionValue: LocalValue<{ groupId: string | null; previousGroupId: string | null }> =
  {
    key: 'cardGroupSelection',
    defaultValue: { groupId: null, previousGroupId: null },
    isMemoryOnly: true,
  };

/** The group that Cards and its edit mode show. */
export function useSelectedGroup(library: CardLibrary) {
  const [selection, setSelection] = useLocalValue(groupSelectionValue);
  return {
    group: getGroup(library, selection.groupId),
    previousGroup: getGroup(library, selection.previousGroupId),
    selectGroup: (groupId: string | null): void => {
      if (groupId !== selection.groupId)
        setSelection({ groupId, previousGroupId: selection.groupId });
    },
  };
}
