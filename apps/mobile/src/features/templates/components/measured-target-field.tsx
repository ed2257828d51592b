import { Field, type FieldProps } from '@/components/ui/field';
import { refusalText } from '@/features/logging/measure-format.utils';
import type { TargetsForm } from '@/features/templates/hooks/use-targets-form';
import {
  TARGET_MEASURES,
  type MeasuredTarget
} from '@/features/templates/targets-form.utils';
import { useUnits } from '@/providers/account-context';
import { withColons } from '@ironcue/domain/logging/typed-values';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

interface Props extends FieldProps, Pick<TargetsForm, 'control'> {
  name: MeasuredTarget;
}

/** Typed, and refused, as the same value is in a set row. */
export function MeasuredTargetField({
  control,
  name,
  ...props
}: Props): ReactNode {
  const units = useUnits();
  const measure = TARGET_MEASURES[name];
  const {
    field: { ref, value, onChange },
    fieldState: { error }
  } = useController({ control, name });

  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      inputMode={
        measure === 'reps' || measure === 'seconds' ? 'numeric' : 'decimal'
      }
      error={error?.message && refusalText(error.message, measure, units)}
      onChangeText={typed =>
        onChange(measure === 'seconds' ? withColons(typed) : typed)
      }
    />
  );
}
