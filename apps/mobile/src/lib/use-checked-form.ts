import { failureText } from '@/lib/failure.utils';
import { ApiError } from '@/services/api/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@ironcue/domain/problems';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn
} from 'react-hook-form';
import type { z } from 'zod';

export interface CheckedForm<
  Values extends FieldValues,
  Parsed = Values
> extends Pick<
  UseFormReturn<Values, unknown, Parsed>,
  'control' | 'getValues' | 'setValue'
> {
  submit(): void;
  busy: boolean;
  dirty: boolean;
  /** Why the last try failed, when no one field is at fault. */
  failure: string | undefined;
}

function fieldAtFault(error: unknown): string | undefined {
  if (error instanceof ApiError) {
    return Object.keys(error.body.fields ?? {})[0];
  }

  return error instanceof Refusal ? error.field : undefined;
}

/** A form checked by a schema. What `save` throws shows at its field, and the typed values stay. */
export function useCheckedForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  save: (parsed: Parsed) => Promise<unknown> | void
): CheckedForm<Values, Parsed> {
  const { control, getValues, setValue, setError, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues
  });
  const { isSubmitting, isDirty, errors } = useFormState({ control });

  async function saveOrExplain(parsed: Parsed): Promise<void> {
    try {
      await save(parsed);
    } catch (error) {
      const field = fieldAtFault(error);
      const place =
        field && field in getValues() ? (field as FieldPath<Values>) : 'root';

      setError(
        place,
        { type: 'failure', message: failureText(error) },
        { shouldFocus: true }
      );
    }
  }

  return {
    control,
    getValues,
    setValue,
    submit: () => {
      if (!isSubmitting) {
        void handleSubmit(saveOrExplain)();
      }
    },
    busy: isSubmitting,
    dirty: isDirty,
    failure: errors.root?.message
  };
}
