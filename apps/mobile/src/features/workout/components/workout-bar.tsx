import { Icon } from '@/components/ui/icon';
import { PAGE_WIDTH } from '@/components/ui/screen';
import { MAX_PINNED_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TrainerBanner } from '@/features/live/components/trainer-banner';
import { RestDigits } from '@/features/rest/components/rest-bar';
import { ElapsedTime } from '@/features/workout/components/elapsed-time';
import { useMinimisedWorkout } from '@/features/workout/hooks/use-workout';
import { classes } from '@/lib/classes.utils';
import { OPEN_DOT } from '@/lib/typeset.utils';
import { workoutName } from '@/lib/workout-name.utils';
import { tickedSets } from '@ironcue/domain/lifecycle/finish';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function MinimisedWorkout(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workout = useMinimisedWorkout();

  if (!workout) {
    return null;
  }

  const name = workoutName(workout.session);

  return (
    <View className={classes(PAGE_WIDTH, 'p-2')}>
      <Touchable
        aria-label={t('workout.return', { name })}
        className="min-h-14 flex-row items-center gap-3 rounded-card border border-ember bg-ember-tint px-3 py-1.5"
        onPress={() => navigation.navigate('Workout')}
      >
        <Icon glyph={ChevronUp} tone="ember-ink" />
        <View className="flex-1">
          <Text
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_PINNED_SCALE}
          >
            {name}
          </Text>
          <Text
            variant="small"
            tone="quiet"
            tabular
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_PINNED_SCALE}
          >
            <ElapsedTime since={workout.session.startedAt} />
            {OPEN_DOT}
            {t('counts.sets', { count: tickedSets(workout) })}
          </Text>
        </View>
        <RestDigits />
      </Touchable>
    </View>
  );
}

/** Every tab has one; only the one in view reads the workout and ticks. */
export function WorkoutBar(): ReactNode {
  return (
    useIsFocused() && (
      <>
        <TrainerBanner className="flex-col-reverse p-2" />
        <MinimisedWorkout />
      </>
    )
  );
}
