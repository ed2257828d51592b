import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { NothingHere } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DisconnectedBanner } from '@/features/heart-rate/components/disconnected-banner';
import { TrainerBanner } from '@/features/live/components/trainer-banner';
import { WorkoutEditor } from '@/features/logging/components/workout-editor';
import type { EditWorkout } from '@/features/logging/editor-context';
import { useAddExercises } from '@/features/logging/hooks/use-add-exercises';
import { RestBar } from '@/features/rest/components/rest-bar';
import { useRestControls } from '@/features/rest/hooks/use-rest';
import { EndedNotices } from '@/features/workout/components/ended-notices';
import { editSessionText } from '@/features/workout/components/session-text-sheet';
import { WorkoutHeader } from '@/features/workout/components/workout-header';
import { useEndWorkout } from '@/features/workout/hooks/use-end-workout';
import { useScreenAwake } from '@/features/workout/hooks/use-screen-awake';
import { useEditWorkout } from '@/features/workout/hooks/use-workout';
import { useShownWorkout } from '@/features/workout/shown-workout-context';
import type { Session } from '@ironcue/domain/records/session';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function Exercises({ edit }: { edit: EditWorkout }): ReactNode {
  const { t } = useTranslation();
  const workout = useShownWorkout();
  const { restAfter } = useRestControls();

  return (
    <>
      {workout.session.blocks.length + workout.sets.length === 0 && (
        <NothingHere
          className="grow"
          icon={Dumbbell}
          message={t('workout.empty')}
        />
      )}
      <WorkoutEditor
        workout={workout}
        mode="live"
        edit={edit}
        onSetDone={restAfter}
      />
    </>
  );
}

export function WorkoutInProgress({
  session
}: {
  session: Session;
}): ReactNode {
  const { t } = useTranslation();
  const edit = useEditWorkout(session.id);
  const addExercises = useAddExercises({ edit, mode: 'live' });
  const { finish, discard } = useEndWorkout(session.id);
  const empty = session.blocks.length === 0;

  useScreenAwake();

  return (
    <Screen
      header={
        <>
          <WorkoutHeader session={session} onDiscard={discard} />
          <TrainerBanner className="px-4 pt-3 pb-1" />
        </>
      }
      footer={
        <>
          <DisconnectedBanner />
          <RestBar />
          <View className="flex-row gap-2">
            <Button
              variant={empty ? 'solid' : 'outline'}
              className="flex-1"
              icon={Plus}
              label={t('workout.addExercise')}
              onPress={() => addExercises()}
            />
            <Button
              variant={empty ? 'outline' : 'solid'}
              className="min-w-28 px-4"
              label={t('workout.finish.action')}
              onPress={finish}
            />
          </View>
        </>
      }
    >
      <EndedNotices />
      {session.note ? (
        <Touchable
          className="min-h-11 flex-row items-center gap-2"
          onPress={() => editSessionText(session, 'note')}
        >
          <Icon glyph={StickyNote} tone="quiet" size={16} />
          <Text tone="quiet" numberOfLines={3} className="flex-1">
            {session.note}
          </Text>
        </Touchable>
      ) : null}
      <Exercises edit={edit} />
    </Screen>
  );
}
