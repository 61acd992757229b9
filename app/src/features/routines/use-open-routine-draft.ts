import { router } from 'expo-router';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useDevice } from '../../device/device-context';

interface RoutineSuggestion {
  name?: string;
  stepTitles: readonly string[];
}

/** Passed to the editor here, because a URL would leave the text in the browser's history. */
export const routineSuggestionValue: LocalValue<(RoutineSuggestion & { id: string }) | null> = {
  key: 'routines.suggestion',
  defaultValue: null,
};

/** Opens the editor on a new routine with these steps. Nothing is saved until the user saves it. */
export function useOpenRoutineDraft(): (suggestion: RoutineSuggestion) => void {
  const { system } = useDevice();
  const [, setSuggestion] = useLocalValue(routineSuggestionValue);
  return (suggestion) => {
    const id = system.createId();
    setSuggestion({ ...suggestion, id });
    router.push(`/routines/new?suggestion=${id}`);
  };
}
