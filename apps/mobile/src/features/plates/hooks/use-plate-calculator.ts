import { attempt } from '@/components/ui/toast';
import { barSlot, sizesSlot } from '@/features/plates/plates.repository';
import { problemText } from '@/lib/failure.utils';
import { useUnits } from '@/providers/account-context';
import { useLocalValue } from '@/providers/store-query';
import { weightSchema } from '@ironcue/domain/fields';
import { loadBar, type Loading } from '@ironcue/domain/plates/loading';
import type { Equipment } from '@ironcue/domain/records/exercise';
import { fromKg, readNumber, toKg, type Units } from '@ironcue/domain/units';
import { useState } from 'react';

export interface Lifted {
  weightKg: number;
  equipment: Equipment;
}

interface WeightField {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

interface PlateCalculator {
  targetField: WeightField;
  barField: WeightField;
  sizes: number[];
  toggleSize(size: number): void;
  /** Null while a field is blank or refused. */
  loading: Loading | null;
}

/** The weight stays in the user's units, as the plates are. */
function readWeight(
  text: string,
  units: Units
): { weight: number | null; error?: string } {
  const weight = readNumber(text);
  const issue = weightSchema.safeParse(toKg(weight ?? 0, units)).error
    ?.issues[0];

  return issue
    ? { weight: null, error: problemText(issue.message, units) }
    : { weight };
}

export function usePlateCalculator({
  weightKg,
  equipment
}: Lifted): PlateCalculator {
  const units = useUnits();
  const [savedBar, saveBar] = useLocalValue(barSlot(equipment, units));
  const [sizes, saveSizes] = useLocalValue(sizesSlot(units));
  const [targetText, setTargetText] = useState(
    weightKg ? String(fromKg(weightKg, units)) : ''
  );
  const [typedBar, setTypedBar] = useState<string>();
  const barText = typedBar ?? String(savedBar);
  const target = readWeight(targetText, units);
  const bar = readWeight(barText, units);

  function changeBar(text: string): void {
    const { weight } = readWeight(text, units);

    setTypedBar(text);

    if (weight !== null) {
      void attempt(() => saveBar(weight));
    }
  }

  return {
    targetField: {
      value: targetText,
      error: target.error,
      onChangeText: setTargetText
    },
    barField: { value: barText, error: bar.error, onChangeText: changeBar },
    sizes,
    toggleSize: size =>
      attempt(() =>
        saveSizes(
          sizes.includes(size)
            ? sizes.filter(other => other !== size)
            : [...sizes, size]
        )
      ),
    loading:
      target.weight === null || bar.weight === null
        ? null
        : loadBar(target.weight, bar.weight, sizes)
  };
}
