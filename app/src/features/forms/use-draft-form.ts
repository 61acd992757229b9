import { useEffect, useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { LocalValue } from '../../data/local-values/local-values';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { useAppForm, type FormOptions } from './use-app-form';

/**
 * A form whose unsaved text survives leaving the screen or closing the app. A draft about a linked
 * person is kept in memory only, because their data is never written to this device.
 */
export function useDraftForm<Input extends FieldValues, Output>(
  draftName: string,
  { schema, initialValues }: FormOptions<Input, Output>,
) {
  const { localValues } = useWorkspace();
  const { ownerId, kind } = useSubject();
  const draft = useMemo<LocalValue<Input | null>>(
    () => ({
      key: `draft.${ownerId}.${draftName}`,
      defaultValue: null,
      isMemoryOnly: kind === 'linked',
    }),
    [ownerId, draftName, kind],
  );
  const [restoredValues, setRestoredValues] = useState(() => localValues.get(draft));
  const form = useAppForm({ schema, initialValues: { ...initialValues, ...restoredValues } });
  const { subscribe, reset } = form.methods;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // If storage is failing, saving the form reports it.
        callback: ({ values }) => void localValues.set(draft, values).catch(() => undefined),
      }),
    [subscribe, localValues, draft],
  );

  const clearDraft = () => localValues.set(draft, null);

  return {
    ...form,
    isRestored: restoredValues !== null,
    clearDraft,
    discardDraft: async (): Promise<void> => {
      reset(initialValues);
      setRestoredValues(null);
      await clearDraft();
    },
    submitForm: (save: (output: Output) => Promise<void>) =>
      form.submitForm(async (output) => {
        await save(output);
        await clearDraft();
      }),
  };
}
