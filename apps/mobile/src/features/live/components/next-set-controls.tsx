import { Button } from '@/components/ui/button';
import { useCrampedLayout } from '@/lib/use-cramped-layout';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { CueStatusBadge } from '@/features/live/components/sent-cues';
import { askForWeight } from '@/features/live/components/weight-sheet';
import { useSendCue } from '@/features/live/hooks/use-send-cue';
import { formatPlace } from '@/features/live/live-format.utils';
import type { Monitor } from '@/features/live/live.types';
import {
  formatSet,
  formatWeight,
  joinDetails
} from '@/lib/number-format.utils';
import { LIMITS } from '@ironcue/domain/limits';
import {
  adjusted,
  latestAdjustment,
  type Adjustment
} from '@ironcue/domain/live/cues';
import type { Place } from '@ironcue/domain/live/place';
import { stepWeight } from '@ironcue/domain/live/steps';
import { measuresOf } from '@ironcue/domain/logging/measures';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface SuggestionProps {
  /** The set as it stands, or as it was last proposed. */
  from: SetEntry;
  hasReps: boolean;
  monitor: Monitor;
}

function Suggestion({ from, hasReps, monitor }: SuggestionProps): ReactNode {
  const column = useCrampedLayout() ? 'w-full' : 'grow basis-36';
  const { roomKey, units, live } = monitor;
  const { send, busy } = useSendCue(roomKey, 'adjust');
  const [draft, setDraft] = useState<Omit<Adjustment['payload'], 'setId'>>({});
  const weight = draft.weight ?? from.weight;
  const reps = draft.reps ?? from.reps;

  async function typeWeight(): Promise<void> {
    setDraft({ ...draft, weight: (await askForWeight(units)) ?? draft.weight });
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <View className={column}>
          <Stepper
            label={t('live.monitor.weight')}
            value={weight}
            min={0}
            max={LIMITS.weightKg}
            format={kg => formatWeight(kg, units)}
            edit={{
              label: t('live.monitor.typeWeight', {
                weight: formatWeight(weight, units)
              }),
              onPress: typeWeight
            }}
            onChange={to =>
              setDraft({
                ...draft,
                weight: stepWeight(weight, to > weight, units)
              })
            }
          />
        </View>
        {hasReps && (
          <View className={column}>
            <Stepper
              label={t('live.monitor.reps')}
              value={reps}
              min={0}
              max={LIMITS.reps}
              format={count => t('counts.reps', { count })}
              onChange={to => setDraft({ ...draft, reps: to })}
            />
          </View>
        )}
      </View>
      <Button
        label={t('live.monitor.suggest')}
        busy={busy}
        disabled={!live || (weight === from.weight && reps === from.reps)}
        onPress={() =>
          send({ setId: from.id, weight, ...(hasReps && { reps }) })
        }
      />
    </>
  );
}

export function NextSetControls({
  place,
  monitor
}: {
  place: Place;
  monitor: Monitor;
}): ReactNode {
  const { set } = place;
  const exercise = monitor.exerciseOf(set.exerciseId);
  const measures = measuresOf(exercise);
  const cue = latestAdjustment(monitor.room.cues, set.id);

  return (
    <View
      role="group"
      aria-label={t('live.monitor.nextSet')}
      className="gap-2 pt-2.5"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text weight="semibold">{t('live.monitor.nextSet')}</Text>
          <Text variant="small" tone="quiet">
            {joinDetails(
              formatSet(set, exercise, monitor.units),
              formatPlace({ ...place, exercise: null, done: false })
            )}
          </Text>
        </View>
        {cue && <CueStatusBadge cue={cue} monitor={monitor} />}
      </View>
      {measures.includes('weight') && (
        <Suggestion
          key={`${set.id} ${cue?.id}`}
          from={cue?.accepted === null ? adjusted(set, cue) : set}
          hasReps={measures.includes('reps')}
          monitor={monitor}
        />
      )}
    </View>
  );
}
