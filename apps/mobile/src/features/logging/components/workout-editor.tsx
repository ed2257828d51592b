import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { BlockCard } from '@/features/logging/components/block-card';
import {
  cutoffOf,
  EditorContext,
  type Editor,
  type EditorMode,
  type EditWorkout
} from '@/features/logging/editor-context';
import { useGradualCount } from '@/features/logging/hooks/use-gradual-count';
import { useOutline } from '@/features/logging/hooks/use-outline';
import { useStableEditor } from '@/features/logging/hooks/use-stable-editor';
import type { Workout } from '@ironcue/domain/training/workout';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  workout: Workout;
  /**
   * `past` is a draft of a finished workout, given with the state 'active' so
   * that unticked rows show. Its new sets start ticked, and it has no
   * progression hints or best marks.
   */
  mode: EditorMode;
  edit: EditWorkout;
  /** After a tick is stored. */
  onSetDone?: Editor['onSetDone'];
}

/** The exercise cards with their set rows and menus, for inside a scrolling Screen. */
export function WorkoutEditor({
  workout,
  mode,
  edit,
  onSetDone
}: Props): ReactNode {
  const editor = useStableEditor(mode, edit, onSetDone);
  const { exerciseOf } = useExerciseIndex();
  const outline = useOutline(workout);
  const shown = useGradualCount(outline.length);
  const before = cutoffOf(workout.session, mode);

  if (outline.length === 0) {
    return null;
  }

  return (
    <EditorContext value={editor}>
      <View className="gap-3">
        {outline.slice(0, shown).map(placed => (
          <BlockCard
            key={placed.block.id}
            placed={placed}
            exercise={exerciseOf(placed.block.exerciseId)}
            before={before}
          />
        ))}
      </View>
    </EditorContext>
  );
}
