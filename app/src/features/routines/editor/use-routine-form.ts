import {
  appendStep,
  EMPTY_ROUTINE_DRAFT,
  fillStepTimes,
  routineDraftSchema,
  toRoutineDraft,
  type RoutineDraft,
} from '@steady/domain/routines/routine-draft';
import type { SavedRoutine } from '@steady/domain/routines/saved-routine';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useLocalValue } from '../../../data/local-values/use-local-value';
import { useDevice } from '../../../device/device-context';
import { useDraftForm } from '../../forms/use-draft-form';
import { buildStarterDraft, STARTER_ROUTINES } from '../starter-routines';
import { routineSuggestionValue } from '../use-open-routine-draft';

/** `baseline` is stored with the draft, so saving an old draft does not undo other people's edits. */
const routineFormSchema = routineDraftSchema.safeExtend({
  baseline: z.custom<SavedRoutine | null>(),
});

export interface RoutineSource {
  /** Absent for a new routine. */
  routineId?: string;
  saved: SavedRoutine | null;
  copySource: SavedRoutine | null;
}

export type RoutineForm = ReturnType<typeof useRoutineForm>;

/** The editor's form. It starts from a saved routine, a copy, a starter, a suggestion or nothing. */
export function useRoutineForm({ routineId, saved, copySource }: RoutineSource) {
  const { t } = useTranslation();
  const { createId } = useDevice().system;
  const params = useLocalSearchParams<{ starter?: string; suggestion?: string }>();
  const [lastSuggestion] = useLocalValue(routineSuggestionValue);
  const suggestion = lastSuggestion?.id === params.suggestion ? lastSuggestion : null;
  const starter = STARTER_ROUTINES.find(({ name }) => name === params.starter);

  function buildInitialDraft(): RoutineDraft {
    if (saved) return toRoutineDraft(saved);
    if (starter) return buildStarterDraft(starter, t, createId);
    if (copySource) {
      const draft = toRoutineDraft(copySource);
      const steps = draft.steps.map((step) => ({ ...step, id: createId() }));
      return { ...draft, name: t('routines.actions.copyName', { name: draft.name }), steps };
    }
    if (suggestion) {
      const steps = fillStepTimes(
        suggestion.stepTitles.map((title) => ({ id: createId(), title })),
      );
      const name = suggestion.name ?? '';
      return { ...EMPTY_ROUTINE_DRAFT, name, scheduleKind: 'onDemand', steps };
    }
    return { ...EMPTY_ROUTINE_DRAFT, steps: appendStep([], { id: createId() }) };
  }

  const [initialValues] = useState(() => ({ ...buildInitialDraft(), baseline: saved }));
  const sourceId = starter?.name ?? copySource?.routine.id ?? suggestion?.id ?? 'empty';
  return useDraftForm(`routine.${routineId ?? `new.${sourceId}`}`, {
    schema: routineFormSchema,
    initialValues,
  });
}
