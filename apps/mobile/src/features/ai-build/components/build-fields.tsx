import { Chip } from '@/components/ui/chip';
import { Labelled } from '@/components/ui/field';
import { FormField } from '@/components/ui/form-field';
import { Stepper } from '@/components/ui/stepper';
import { problemText } from '@/lib/failure.utils';
import type { BuildRequest } from '@ironcue/domain/ai-build/request';
import { LIMITS } from '@ironcue/domain/limits';
import { EQUIPMENT } from '@ironcue/domain/records/exercise';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  control: Control<BuildRequest>;
}

const MOST = { days: 7, weeks: LIMITS.aiWeeks };

function Goal({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'goal' });

  return (
    <View className="gap-2">
      <FormField
        multiline
        control={control}
        name="goal"
        label={t('aiBuild.goal')}
        placeholder={t('aiBuild.goalExample')}
      />
      {field.value === '' && (
        <View className="flex-row flex-wrap gap-2">
          {t('aiBuild.goals', { returnObjects: true }).map(goal => (
            <Chip
              key={goal}
              label={goal}
              onPress={() => field.onChange(goal)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function Count({
  control,
  name
}: Props & { name: keyof typeof MOST }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const label = t(`aiBuild.${name}`);

  return (
    <Labelled label={label} className="flex-1">
      <Stepper {...{ label, value, onChange }} min={1} max={MOST[name]} />
    </Labelled>
  );
}

function EquipmentChips({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error }
  } = useController({ control, name: 'equipment' });
  const label = t('aiBuild.equipment');

  return (
    <Labelled
      label={label}
      error={error?.message && problemText(error.message)}
    >
      <View
        role="group"
        aria-label={label}
        className="flex-row flex-wrap gap-2"
      >
        {EQUIPMENT.map(kind => (
          <Chip
            key={kind}
            role="checkbox"
            label={t(`library.equipment.${kind}`)}
            selected={value.includes(kind)}
            onPress={() =>
              onChange(
                value.includes(kind)
                  ? value.filter(other => other !== kind)
                  : [...value, kind]
              )
            }
          />
        ))}
      </View>
    </Labelled>
  );
}

export function BuildFields({ control }: Props): ReactNode {
  return (
    <View className="gap-5">
      <Goal control={control} />
      <View className="flex-row items-end gap-2">
        <Count control={control} name="days" />
        <Count control={control} name="weeks" />
      </View>
      <EquipmentChips control={control} />
    </View>
  );
}
