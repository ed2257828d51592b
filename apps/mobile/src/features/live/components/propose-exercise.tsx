import { Button } from '@/components/ui/button';
import { openSheet } from '@/components/ui/sheet.store';
import { pickOneExercise } from '@/features/library/components/pick-exercises';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { useSendCue } from '@/features/live/hooks/use-send-cue';
import { TargetFields } from '@/features/templates/components/target-fields';
import { useTargetsForm } from '@/features/templates/hooks/use-targets-form';
import { Text } from '@/components/ui/text';
import type { RoomKey } from '@ironcue/domain/live/events';
import { newItem } from '@ironcue/domain/templates/draft';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';

interface Props {
  room: RoomKey;
  exerciseId: string;
  onSent(): void;
}

function ProposedTargets({ room, exerciseId, onSent }: Props): ReactNode {
  const exercise = useExerciseIndex().exerciseOf(exerciseId);
  const { send, busy } = useSendCue(room, 'addExercise');
  const item = newItem(exerciseId, [], exercise.tracking);
  const [edited, setEdited] = useState(item);
  const form = useTargetsForm(
    { item, exercise, onChange: setEdited },
    async () => {
      if (await send(edited)) {
        onSent();
      }
    }
  );

  return (
    <>
      <Text weight="semibold">{exercise.name}</Text>
      <TargetFields form={form} exercise={exercise} />
      <Button
        label={t('live.monitor.suggest')}
        busy={busy}
        onPress={() => form.submit()}
      />
    </>
  );
}

/** Asks the trainer for an exercise and its targets, and proposes them. */
export async function proposeExercise(room: RoomKey): Promise<void> {
  const title = t('live.monitor.addExercise');
  const exerciseId = await pickOneExercise({ title });

  if (exerciseId) {
    await openSheet<void>({
      title,
      variant: 'form',
      render: close => (
        <ProposedTargets room={room} exerciseId={exerciseId} onSent={close} />
      )
    });
  }
}
