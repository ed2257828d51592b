import { ErrorText } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DoneTick } from '@/features/logging/components/done-tick';
import { MeasureField } from '@/features/logging/components/measure-field';
import { useEditor } from '@/features/logging/editor-context';
import { useSetRow } from '@/features/logging/hooks/use-set-row';
import { classes } from '@/lib/classes.utils';
import { formatNumber, formatSet } from '@/lib/number-format.utils';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Bests } from '@ironcue/domain/training/bests';
import { t } from 'i18next';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const KIND_TONES = {
  normal: 'ink',
  warmup: 'caution',
  drop: 'rest',
  failure: 'alert'
} as const;

interface Props {
  set: SetEntry;
  /** Warm-ups and working sets are counted apart. */
  number: number;
  exercise: Exercise;
  previous: SetEntry | undefined;
  bests: Bests;
  isNext: boolean;
  isBest: boolean;
}

export function SetLine({
  set,
  number,
  exercise,
  previous,
  bests,
  isNext,
  isBest
}: Props): ReactNode {
  const { units } = useEditor();
  const { fields, handlers, toggle } = useSetRow({ set, exercise, bests });
  const row = t(`logging.row.${set.kind === 'warmup' ? 'warmup' : 'set'}`, {
    exercise: exercise.name,
    number
  });
  const waiting = isNext ? 'next' : 'waiting';
  const status = set.completed ? 'done' : waiting;
  const error = fields.find(field => field.error)?.error;

  return (
    <View className="gap-1">
      <View
        className={classes(
          'flex-row items-center gap-1.5 rounded-input p-0.5',
          set.completed ? 'bg-done-tint' : 'bg-surface'
        )}
      >
        <View className="min-h-11 flex-1 justify-center pl-8">
          <Touchable
            aria-label={t('logging.row.options', { row })}
            className="absolute inset-0 justify-center"
          >
            <Text
              tabular
              weight="bold"
              tone={KIND_TONES[set.kind]}
              maxFontSizeMultiplier={1.2}
              className="w-8 text-center"
            >
              {set.kind === 'normal'
                ? number
                : t(`logging.kinds.${set.kind}.letter`)}
            </Text>
          </Touchable>
          <View pointerEvents="none">
            {previous && (
              <Text variant="small" tone="quiet">
                {t('logging.last', {
                  set: formatSet(previous, exercise, units)
                })}
              </Text>
            )}
            <View className="flex-row items-center gap-1.5">
              {isBest && (
                <View
                  accessible
                  role="img"
                  aria-label={t('logging.row.best', { row })}
                >
                  <Icon glyph={Trophy} tone="done" size={14} />
                </View>
              )}
              {set.rpe !== null && (
                <Text variant="caption" weight="semibold">
                  {t('logging.rpe', { rpe: formatNumber(set.rpe) })}
                </Text>
              )}
            </View>
          </View>
        </View>
        {fields.map(field => (
          <MeasureField
            key={field.measure}
            label={t(`logging.row.${field.measure}`, { row })}
            measure={field.measure}
            text={field.text}
            status={status}
            invalid={Boolean(field.error)}
            handlers={handlers}
          />
        ))}
        <DoneTick
          label={t('logging.row.done', { row })}
          status={status}
          onPress={toggle}
        />
      </View>
      {error ? (
        <View className="px-2 pb-1">
          <ErrorText>{error}</ErrorText>
        </View>
      ) : null}
    </View>
  );
}
