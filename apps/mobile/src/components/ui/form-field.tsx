import { Field, type FieldProps } from '@/components/ui/field';
import { problemText } from '@/lib/failure.utils';
import type { Units } from '@ironcue/domain/units';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues
} from 'react-hook-form';

export interface FormFieldProps<
  Values extends FieldValues,
  Parsed
> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** The units in which a limit is named. */
  units?: Units;
}

/** A Field bound to a text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  units,
  ...props
}: FormFieldProps<Values, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error }
  } = useController({ control, name });
  const message =
    error?.type === 'failure'
      ? error.message
      : error?.message && problemText(error.message, units);

  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={message}
    />
  );
}
