import { Button } from '@/components/ui/button';
import { Labelled } from '@/components/ui/field';
import { FormField } from '@/components/ui/form-field';
import { Segments } from '@/components/ui/segments';
import { Stepper } from '@/components/ui/stepper';
import { chooseRest, formatRest } from '@/features/rest/components/choose-rest';
import { MeasuredTargetField } from '@/features/templates/components/measured-target-field';
import type { TargetsForm } from '@/features/templates/hooks/use-targets-form';
import { useCrampedLayout } from '@/lib/use-cramped-layout';
import { useUnits } from '@/providers/account-context';
import { LIMITS } from '@ironcue/domain/limits';
import { measuresOf } from '@ironcue/domain/logging/measures';
import type { Exercise } from '@ironcue/domain/records/exercise';
import { distanceUnitOf } from '@ironcue/domain/units';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const LOADS = ['weight', 'percent'] as const;
const PAIR = 'flex-row flex-wrap gap-3';

interface Props {
  form: TargetsForm;
  exercise: Exercise;
}

export function TargetFields({
  form: { control, entries, setValue },
  exercise
}: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { tracking, equipment } = exercise;
  const measures = measuresOf(exercise);
  const rest = formatRest(entries.restSeconds);
  const column = useCrampedLayout() ? 'w-full' : 'flex-1';
  const number = {
    control,
    inputMode: 'decimal',
    selectTextOnFocus: true,
    placeholder: t('templates.targets.optional'),
    className: column
  } as const;

  async function changeRest(): Promise<void> {
    const chosen = await chooseRest(entries.restSeconds);

    if (chosen !== undefined) {
      setValue('restSeconds', chosen);
    }
  }

  return (
    <>
      <View className={PAIR}>
        <Labelled label={t('templates.targets.sets')} className={column}>
          <Stepper
            label={t('templates.targets.sets')}
            value={entries.targetSets}
            min={1}
            max={LIMITS.targetSets}
            onChange={sets => setValue('targetSets', sets)}
          />
        </Labelled>
        <Labelled label={t('templates.targets.rest')} className={column}>
          <Button
            compact
            variant="bare"
            icon={Timer}
            label={rest}
            aria-label={t('templates.targets.restName', { rest })}
            className="grow rounded-input border-line bg-fill"
            onPress={changeRest}
          />
        </Labelled>
      </View>
      <View className={PAIR}>
        {measures.includes('reps') && (
          <>
            <MeasuredTargetField
              {...number}
              name="targetReps"
              label={t('templates.targets.reps')}
              placeholder={t('templates.targets.lastTime')}
            />
            <MeasuredTargetField
              {...number}
              name="targetRepsMax"
              label={t('templates.targets.repsMax')}
              aria-label={t('templates.targets.repsMaxName')}
            />
          </>
        )}
        {measures.includes('metres') && (
          <MeasuredTargetField
            {...number}
            name="targetMetres"
            label={t('templates.targets.distance')}
            unit={t(`units.${distanceUnitOf(equipment, units)}`)}
          />
        )}
        {measures.includes('seconds') && (
          <MeasuredTargetField
            {...number}
            name="targetSeconds"
            label={t('templates.targets.time')}
            placeholder={t('templates.targets.timeExample')}
          />
        )}
      </View>
      {(tracking === 'weightReps' || entries.load === 'percent') && (
        <Segments
          label={t('templates.targets.load')}
          options={LOADS}
          labelOf={load => t(`templates.targets.loads.${load}`)}
          value={entries.load}
          onChange={load => setValue('load', load)}
        />
      )}
      <View className={PAIR}>
        {entries.load === 'percent' && (
          <FormField
            {...number}
            name="targetPercent"
            label={t('templates.targets.loads.percent')}
            unit={t('templates.targets.percentSign')}
          />
        )}
        {entries.load === 'weight' && measures.includes('weight') && (
          <MeasuredTargetField
            {...number}
            name="targetWeight"
            label={t(`templates.targets.weights.${tracking}`)}
            placeholder={t('templates.targets.lastTime')}
            unit={t(`units.${units}`)}
          />
        )}
        <FormField
          {...number}
          name="targetRpe"
          label={t('templates.targets.rpe')}
        />
      </View>
      <FormField
        multiline
        control={control}
        name="note"
        label={t('templates.targets.note')}
      />
    </>
  );
}
