import { useTranslation } from 'react-i18next';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type * as z from 'zod';
import { useShowMessage } from '../../ui/messages';
import { createResolver } from './create-resolver';

export interface FormOptions<Input, Output> {
  schema: z.ZodType<Output, Input>;
  initialValues: NoInfer<Input>;
}

export type AppForm<Input extends FieldValues, Output = Input> = ReturnType<
  typeof useAppForm<Input, Output>
>;

/** A validated form that keeps nothing on disk, as passwords require. Others use `useDraftForm`. */
export function useAppForm<Input extends FieldValues, Output>({
  schema,
  initialValues,
}: FormOptions<Input, Output>) {
  const { t } = useTranslation();
  const showMessage = useShowMessage();
  const methods = useForm<Input, unknown, Output>({
    resolver: createResolver(schema, t),
    defaultValues: initialValues as DefaultValues<Input>,
  });
  const values = useWatch({ control: methods.control }) as Input;
  const { errors, isSubmitted } = methods.formState;

  /** The props that connect a field component to `path`. */
  function bindField<Path extends FieldPath<Input>>(path: Path) {
    type Value = Exclude<FieldPathValue<Input, Path>, undefined>;
    const fieldErrors: FieldError | FieldError[] | undefined = get(errors, path);
    // A list field shows the error of its first wrong item.
    const error = [fieldErrors].flat().find(Boolean);
    return {
      value: get<Input, Value>(values, path),
      error: error?.message ?? error?.root?.message,
      onChange: (value: Value) => {
        methods.setValue(path, value);
        if (isSubmitted) void methods.trigger();
      },
    };
  }

  /** Calls `save` with the parsed values, or shows each error beside its field. */
  async function submitForm(save: (output: Output) => Promise<void>): Promise<void> {
    showMessage(null);
    await methods.handleSubmit(save, () =>
      showMessage({ text: t('validation.summary'), isError: true }),
    )();
  }

  return { values, bindField, submitForm, methods };
}
